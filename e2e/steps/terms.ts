import { expect, type Page } from '@playwright/test'
import { button, choice, fill, openTab, section } from './app'

/** Fills in Terms by label and saves. `Financing` names a choice, such as Cash. */
export async function enterTerms(page: Page, { Financing, ...values }: Record<string, string>) {
  await openTab(page, 'Terms')
  if (Financing) await choice(section(page), Financing).click()
  await fill(section(page), values)
  await button(page, 'Save terms').click()
  await expect(button(page, 'Save terms')).toBeHidden()
}
