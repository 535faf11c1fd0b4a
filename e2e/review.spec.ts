import { button, field, fill, openTab, section, sheet, startApp } from './steps/app'
import { addProperty } from './steps/deals'
import { makePdf } from './steps/documents'
import { expectPageInReview, importAndReview, pdfSaying, suggestion } from './steps/scans'
import { enterTerms } from './steps/terms'
import { samplePath } from './support/samples'
import { checkScreen } from './support/screens'
import { expect, test } from './support/test'

const FIND = 'Find terms in this document'

const contract = () =>
  pdfSaying('Purchase agreement.pdf', [
    ['RESIDENTIAL PURCHASE AGREEMENT', 'Buyer agrees to buy 12 Alder Lane from Seller.'],
    [
      'The purchase price is $412,000.00.',
      'Buyer shall deposit earnest money of $5,000.00 with the escrow agent.',
      'The closing date shall be April 18, 2025.',
      'Inspection period: 10 business days after acceptance.',
    ],
  ])

async function leaveFor(page, tab) {
  await button(page, 'Back').click()
  await expect(button(page, /^Review terms/)).toBeVisible()
  await button(page, 'Back').click()
  await openTab(page, tab)
}

test.beforeEach(async ({ page }) => {
  await startApp(page, { now: '2025-03-03T18:00:00Z' })
  await addProperty(page)
})

test('acceptance 7: a rejected price leaves Terms alone, and an accepted one updates it', async ({
  page,
}) => {
  test.slow()
  await importAndReview(page, await contract(), /Purchase agreement/)
  await expectPageInReview(page, 1)
  await checkScreen(page, 'review-start')
  const review = page.url()
  await button(page, FIND).click()
  const price = suggestion(page, 'Price')
  await expect(price).toContainText('$412,000')
  await expect(price).toContainText('The purchase price is $412,000.00.')
  await expect(price).toContainText(/\d+% confidence/)
  await expect(price).toContainText('In Terms now: blank')
  await expect(price).not.toContainText('Low confidence')
  await expect(suggestion(page, 'Inspection')).toContainText('Low confidence')
  await button(price, 'Show page 2').click()
  await expectPageInReview(page, 2)
  await checkScreen(page, 'review-proposed')

  await button(price, /^Reject/).click()
  await expect(price).toContainText('Rejected')
  await leaveFor(page, 'Terms')
  await expect(field(section(page), 'Price')).toHaveValue('')

  await page.goto(review)
  await button(price, /^Accept/).click()
  await expect(price).toContainText('In Terms now: $412,000')
  await button(page, 'Back').click()
  await openTab(page, 'Terms')
  await expect(field(section(page), 'Price')).toHaveValue('412,000')
  await expect(field(section(page), 'Earnest money')).toHaveValue('')
  await openTab(page, 'Activity')
  await expect(section(page)).toContainText(
    /Price: blank → \$412,000\s*From "Purchase agreement", page 2/,
  )
})

test('a date is checked and previewed as if it were typed', async ({ page }) => {
  await enterTerms(page, { 'Acceptance date': '3/3/2025', 'Closing date': '4/11/2025' })
  await importAndReview(page, await contract(), /Purchase agreement/)
  await button(page, FIND).click()
  const closing = suggestion(page, 'Closing date')
  await button(closing, /^Accept/).click()
  await expect(sheet(page)).toContainText(/Apr 11 → .*Apr 18/)
  await button(page, 'Go back').click()
  await expect(closing).toContainText('In Terms now: Apr 11, 2025')

  await button(closing, /^Edit/).click()
  await expect(field(page, 'Closing date')).toHaveValue('Apr 18, 2025')
  await fill(page, { 'Closing date': '3/1/2025' })
  await button(page, 'Accept').click()
  await expect(page.getByText(/Closing cannot be before acceptance/)).toBeVisible()
  await checkScreen(page, 'review-edit')
  await fill(page, { 'Closing date': '4/21/2025' })
  await button(page, 'Accept').click()
  await button(page, 'Confirm dates').click()
  await expect(closing).toContainText('Accepted')
  await expect(closing).toContainText('In Terms now: Apr 21, 2025')
})

test('a cancelled search proposes nothing', async ({ page }) => {
  await importAndReview(page, await contract(), /Purchase agreement/)
  await expectPageInReview(page, 1)
  // A slow disk keeps the search running until it has been cancelled.
  const disk = await page.evaluateHandle(() => {
    const { arrayBuffer } = Blob.prototype
    const slow = { answer: () => Promise.reject<void>(new Error('The file was never read.')) }
    Blob.prototype.arrayBuffer = function () {
      Blob.prototype.arrayBuffer = arrayBuffer
      return new Promise((resolve) => {
        slow.answer = () => arrayBuffer.call(this).then(resolve)
      })
    }
    return slow
  })
  await button(page, FIND).click()
  await checkScreen(page, 'review-searching')
  await button(page, 'Cancel').click()
  await disk.evaluate((slow) => slow.answer())
  await expect(button(page, FIND)).toBeVisible()
  await leaveFor(page, 'Activity')
  await expect(section(page)).toContainText('Purchase agreement')
  await expect(section(page)).not.toContainText('suggestion')
})

test('a search that finds nothing says so', async ({ page }) => {
  await importAndReview(page, await makePdf(2, 'Survey.pdf'), /Survey/)
  await button(page, FIND).click()
  await expect(page.getByText(/No terms were found/)).toBeVisible()
})

test('the filled Loan Estimate yields its price, loan and deposit', async ({ page }) => {
  await importAndReview(page, samplePath('cfpb-loan-estimate-fixed-filled.pdf'), /loan estimate/i)
  await button(page, FIND).click()
  for (const [label, amount, number] of [
    ['Price', '$180,000', 2],
    ['Earnest money', '$10,000', 3],
    ['Loan amount', '$162,000', 2],
  ] as const) {
    const card = suggestion(page, label)
    await button(card, `Show page ${number}`).click()
    await button(card, /^Accept/).click()
    await expect(card).toContainText(`In Terms now: ${amount}`)
  }
  await checkScreen(page, 'review-estimate')
})
