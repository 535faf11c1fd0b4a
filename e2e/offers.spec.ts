import type { Page } from '@playwright/test'
import {
  button,
  choice,
  field,
  fill,
  openTab,
  pickNewPerson,
  section,
  sheet,
  startApp,
} from './steps/app'
import { confirmDateMoves, deadlineRow } from './steps/deadlines'
import { addProperty, moveToStage } from './steps/deals'
import { acceptOffer, logOffer, offerCard } from './steps/offers'
import { enterTerms } from './steps/terms'
import { checkScreen } from './support/screens'
import { expect, test } from './support/test'

test.beforeEach(async ({ page }) => {
  await startApp(page, { now: '2025-03-03T15:00:00Z' })
  await addProperty(page)
})

async function expectDates(page: Page, dates: Record<string, string>) {
  await openTab(page, 'Deadlines')
  for (const [title, date] of Object.entries(dates)) {
    await expect(deadlineRow(page, title).getByText(date, { exact: true })).toBeVisible()
  }
}

test('every date is right through an offer, a counter, an extension and a correction', async ({
  page,
}) => {
  await logOffer(page, 'Offer', {
    Price: '400k',
    Financing: 'Conventional',
    'Loan amount': '320,000',
    'Closing date': '4/15/25',
    'Inspection days': '10',
    'Financing days': '21',
  })
  await logOffer(page, 'Counter', { Price: '$412,000', 'Inspection days': '7' })
  await expect(offerCard(page, "Seller's counter")).toContainText('$400,000 → $412,000')
  await expect(field(page, 'Price')).toHaveValue('')
  await openTab(page, 'Deadlines')
  await expect(deadlineRow(page, 'Closing')).toBeHidden()

  await acceptOffer(page, "Seller's counter", { 'Acceptance date': '3/4/2025' })
  await expect(field(page, 'Price')).toHaveValue('412,000')
  await expect(field(page, 'Down payment')).toHaveValue('22.3')
  await moveToStage(page, 'Under Contract')
  const agreed = {
    'Inspection contingency': 'Tue, Mar 11, 2025',
    'Financing contingency': 'Tue, Mar 25, 2025',
    Closing: 'Tue, Apr 15, 2025',
  }
  await expectDates(page, agreed)

  await logOffer(page, 'Amendment', { 'Inspection days': '10' })
  await expectDates(page, agreed)
  await acceptOffer(page, "Buyer's amendment")
  await confirmDateMoves(page, 'Tue Mar 11 → Fri Mar 14')
  await expectDates(page, { ...agreed, 'Inspection contingency': 'Fri, Mar 14, 2025' })

  await openTab(page, 'Terms')
  await fill(section(page), { 'Acceptance date': 'Mar 3, 2025' })
  await button(page, 'Save terms').click()
  await confirmDateMoves(page, 'Fri Mar 14 → Thu Mar 13', 'Tue Mar 25 → Mon Mar 24')
  await expect(button(page, 'Save terms')).toBeHidden()
  await page.reload()
  await expectDates(page, {
    ...agreed,
    'Inspection contingency': 'Thu, Mar 13, 2025',
    'Financing contingency': 'Mon, Mar 24, 2025',
  })

  await openTab(page, 'Terms')
  await button(page, 'Show 2 earlier').click()
  await expect(offerCard(page, "(Buyer|Seller)'s")).toHaveText([
    /amendment.*Accepted.*7 days → 10 days/,
    /counter.*Accepted.*\$400,000 → \$412,000/,
    /offer.*Declined.*\$400,000/,
  ])
  await checkScreen(page, 'offer-history')
})

test('an offer that is about to expire asks for attention, and withdrawing it writes nothing', async ({
  page,
}) => {
  await openTab(page, 'Terms')
  await button(page, 'Log an offer, counter or amendment').click()
  await fill(sheet(page), { Price: '400.000', Expires: '2/30/25' })
  await button(page, 'Log offer').click()
  await expect(sheet(page).getByRole('alert')).toHaveText([/thousands or cents/, /has 28 days/])
  await fill(sheet(page), { Price: '400,000', Expires: '3/4/25', Notes: 'Includes the fridge' })
  await checkScreen(page, 'log-offer')
  await button(page, 'Log offer').click()

  await openTab(page, 'Overview')
  await button(page, /^Buyer's offer expires tomorrow/).click()
  await expect(sheet(page).getByText('Includes the fridge')).toBeVisible()
  await checkScreen(page, 'offer')
  await button(page, 'Accept').click()
  await checkScreen(page, 'accept-offer')
  await button(sheet(page), 'Close').click()
  await button(page, 'Edit details').click()
  await fill(sheet(page), { Notes: 'Includes the washer' })
  await checkScreen(page, 'offer-details')
  await button(page, 'Save details').click()
  await choice(sheet(page), 'Withdrawn').click()
  await expect(button(page, 'Accept')).toBeHidden()
  await button(sheet(page), 'Close').click()
  await expect(offerCard(page, "Buyer's offer")).toHaveText(/Withdrawn.*Includes the washer/)
  await expect(field(page, 'Price')).toHaveValue('')

  await offerCard(page, "Buyer's offer").click()
  await button(page, 'Delete this offer').click()
  await button(page, 'Delete offer').click()
  await expect(section(page).getByText(/^Log each offer/)).toBeVisible()
})

test("going to cash sets the loan to 0 and offers to waive the loan's deadlines", async ({
  page,
}) => {
  await enterTerms(page, {
    Price: '400000',
    'Loan amount': '320000',
    'Acceptance date': '3/3/25',
    'Inspection days': '10',
    'Financing days': '21',
  })
  await enterTerms(page, { Financing: 'Cash' })
  await expect(field(page, 'Loan amount')).toHaveValue('0')
  await expect(section(page).getByText(/^Buyer offers \$400,000 in cash\./)).toBeVisible()
  await checkScreen(page, 'terms-cash')
  await button(page, 'Waive the loan’s deadlines').click()
  await expect(button(page, 'Waive the loan’s deadlines')).toBeHidden()
  await openTab(page, 'Deadlines')
  await expect(deadlineRow(page, 'Financing contingency')).toContainText('Waived')
  await expect(deadlineRow(page, 'Inspection contingency')).not.toContainText('Waived')
})

test('another deal on the property starts blank, and each leads to the other', async ({ page }) => {
  await enterTerms(page, { Price: '400000' })
  await openTab(page, 'Overview')
  await button(page, 'Add another deal').click()
  await checkScreen(page, 'another-deal')
  await button(page, 'Start deal').click()
  await expect(button(page, /^Buyer side.*\$400,000/)).toBeVisible()
  await openTab(page, 'Terms')
  await expect(field(page, 'Price')).toHaveValue('')
  await openTab(page, 'Overview')
  await button(page, /^Buyer side.*\$400,000/).click()
  await expect(button(page, /^Buyer side.*No price yet/)).toBeVisible()
})

test('the deals on a listing are told apart by their buyers', async ({ page }) => {
  async function addBuyer(name: string) {
    await button(page, 'Add participant').click()
    await choice(sheet(page), 'Buyer').click()
    await button(page, /^Person:/).click()
    await pickNewPerson(page, name)
    await button(page, 'Add to deal').click()
  }
  await button(page, 'Back').click()
  await addProperty(page, { address: '7 Birch Court', side: 'Seller', client: 'Sam Lee' })
  await addBuyer('Ana First')
  await button(page, 'Add another deal').click()
  await button(page, 'Start deal').click()
  await expect(button(page, /^Seller: Sam Lee Buyer: Ana First/)).toBeVisible()
  await addBuyer('Bo Backup')
  await checkScreen(page, 'listing-other-deals')

  await page.goto('/')
  await expect(button(page, /7 Birch Court/)).toHaveText([/Buyer: Bo Backup/, /Buyer: Ana First/])
  await checkScreen(page, 'listing-deals')
})
