import { button, choice, field, fill, openTab, section, sheet, startApp } from './steps/app'
import { addProperty, moveToStage } from './steps/deals'
import { enterTerms } from './steps/terms'
import { checkScreen } from './support/screens'
import { expect, test } from './support/test'

test.beforeEach(async ({ page }) => {
  await startApp(page, { now: '2025-03-03T15:00:00Z' })
  await addProperty(page)
})

test('acceptance 1: a new property is at Offer with every Terms field empty', async ({ page }) => {
  await enterTerms(page, { Price: '300000', Financing: 'Cash' })
  await button(page, 'Back').click()
  await addProperty(page, { address: '9 Elm Street' })
  await expect(button(page, 'Stage: Offer')).toBeVisible()
  await checkScreen(page, 'overview-blank')
  await openTab(page, 'Terms')
  const fields = section(page).getByRole('textbox')
  await expect(fields).toHaveCount(11)
  for (const input of await fields.all()) await expect(input).toHaveValue('')
  await expect(choice(section(page), 'Not set')).toBeChecked()
})

test('acceptance 2: 400,000 with a loan of 320,000 shows 20.0% down and both amounts', async ({
  page,
}) => {
  await enterTerms(page, { Price: '400,000', 'Loan amount': '320k', Financing: 'Conventional' })
  await page.reload()
  await expect(field(page, 'Down payment')).toHaveValue('20.0')
  await expect(
    section(page).getByText(
      'Buyer offers $400,000 with 20% down and a conventional loan of $320,000.',
    ),
  ).toBeVisible()
  await checkScreen(page, 'terms')
})

test('a half-typed form follows each key, keeps bad input, and outlives leaving the deal', async ({
  page,
}) => {
  await openTab(page, 'Terms')
  await fill(page, { Price: '$412,000', 'Down payment': '5' })
  await expect(field(page, 'Loan amount')).toHaveValue('391,400')
  await expect(section(page).getByText(/with 5% down and a loan of \$391,400/)).toBeVisible()
  await fill(page, { 'Loan amount': '420000', 'Acceptance date': '2/30/2025' })
  await button(page, 'Save terms').click()
  await expect(section(page).getByRole('alert')).toHaveText(/February 2025 has 28 days/)

  await button(page, 'Pick acceptance date').click()
  await checkScreen(page, 'date-picker')
  await button(sheet(page), 'Tue, Mar 4, 2025').click()
  await button(page, 'Save terms').click()
  await expect(section(page).getByRole('alert')).toHaveText(/without financed fees/)
  await checkScreen(page, 'terms-refused')

  await openTab(page, 'Checklist')
  await button(page, 'Back').click()
  await button(page, /12 Alder Lane/).click()
  await openTab(page, 'Terms')
  await expect(field(page, 'Price')).toHaveValue('$412,000')
  await expect(field(page, 'Acceptance date')).toHaveValue('Mar 4, 2025')
  await button(page, 'Discard').click()
  await expect(field(page, 'Price')).toHaveValue('')
})

test('going under contract without a price leads to that field', async ({ page }) => {
  await button(page, 'Stage: Offer').click()
  await expect(sheet(page).getByRole('alert')).toHaveText(
    'Under Contract needs a price and an acceptance date.',
  )
  await checkScreen(page, 'stage-refused')
  await button(page, 'Enter terms').click()
  await expect(field(page, 'Price')).toBeFocused()
  await enterTerms(page, { Price: '412000', 'Acceptance date': '3/3/25' })
  await moveToStage(page, 'Under Contract')
})
