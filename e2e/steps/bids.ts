import { expect, type Page } from '@playwright/test'
import { button, fill, openTab, pickNewPerson, section, sheet } from './app'

/** A bid's line in a comparison table. Its name holds its amount, days and marks. */
export const bidLine = (page: Page, contractor: string) =>
  section(page).getByRole('button', { name: `${contractor}, ` })

/** With a bid request's form showing, adds new people as its contractors. */
export async function addContractors(page: Page, names: string[]) {
  for (const name of names) {
    await button(page, 'Add contractor').click()
    await pickNewPerson(page, name)
    await expect(button(page, `Remove ${name}`)).toBeVisible()
  }
}

/** Goes to Bids and makes a request for findings, by title, to contractors who are new people. */
export async function requestBids(
  page: Page,
  { findings, contractors }: { findings: string[]; contractors: string[] },
) {
  await openTab(page, 'Bids')
  await button(page, 'New bid request').click()
  for (const name of findings) await page.getByRole('checkbox', { name, exact: true }).click()
  await addContractors(page, contractors)
  await button(page, 'Save for later').click()
  await expect(sheet(page)).toBeHidden()
}

interface NewBid {
  contractor: string
  amount: string
  days: string
  leavesOut?: string[]
}

/** In Bids, records the reply of a contractor who was asked. */
export async function recordBid(page: Page, { contractor, amount, days, leavesOut = [] }: NewBid) {
  await page.getByRole('button', { name: `${contractor}: no reply yet` }).click()
  await fill(sheet(page), { Amount: amount, 'Days of work': days })
  for (const name of leavesOut) await page.getByRole('checkbox', { name, exact: true }).click()
  await button(page, 'Save bid').click()
  await expect(bidLine(page, contractor)).toBeVisible()
}

export async function approveBid(page: Page, contractor: string) {
  await bidLine(page, contractor).click()
  await button(page, 'Approve bid').click()
  await button(page, 'Approve').click()
  await expect(bidLine(page, contractor)).toContainText('Approved')
}
