import { expect, type Page } from '@playwright/test'
import { button, choice, fill, openTab, section, sheet } from './app'

/** An entry of the offer history, by its title, such as "Seller's counter". */
export const offerCard = (page: Page, title: string) =>
  button(section(page), new RegExp(`^${title}`))

/** Logs an entry from the Terms section. Fields that are not named keep the terms on the table. */
export async function logOffer(
  page: Page,
  kind: 'Offer' | 'Counter' | 'Amendment',
  { Financing, ...values }: Record<string, string>,
) {
  await openTab(page, 'Terms')
  await button(page, 'Log an offer, counter or amendment').click()
  await choice(sheet(page), kind).click()
  if (Financing) await choice(sheet(page), Financing).click()
  await fill(sheet(page), values)
  await button(page, `Log ${kind.toLowerCase()}`).click()
  await expect(sheet(page)).toBeHidden()
}

/** Accepts the newest entry with this title. Where dates move, their preview is left showing. */
export async function acceptOffer(page: Page, title: string, values: Record<string, string> = {}) {
  await openTab(page, 'Terms')
  await offerCard(page, title).first().click()
  await button(page, 'Accept').click()
  await fill(sheet(page), values)
  await button(page, /^Accept (offer|counter|amendment)$/).click()
}
