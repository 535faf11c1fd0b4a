import { expect, type Page } from '@playwright/test'
import { button, fill, section, sheet } from './app'

/** A deadline's row in the section that is showing. Its text has the date, badges and working. */
export const deadlineRow = (page: Page, title: string) =>
  section(page)
    .getByRole('button')
    .filter({ has: page.getByText(title, { exact: true }) })

/** In the Deadlines section, adds one with a fixed date. */
export async function addDeadline(
  page: Page,
  title: string,
  date: string,
  more: Record<string, string> = {},
) {
  await button(page, 'Add deadline').click()
  await fill(sheet(page), { Title: title, 'Due date': date, ...more })
  await button(page, 'Save deadline').click()
  await expect(sheet(page)).toBeHidden()
  await expect(deadlineRow(page, title)).toBeVisible()
}

/** Checks the old → new preview for lines such as "Thu Mar 13 → Fri Mar 14", and confirms it. */
export async function confirmDateMoves(page: Page, ...moves: string[]) {
  for (const move of moves) await expect(sheet(page).getByText(move, { exact: true })).toBeVisible()
  await button(page, 'Confirm dates').click()
  await expect(button(page, 'Confirm dates')).toBeHidden()
}
