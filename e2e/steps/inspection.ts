import { expect, type Page } from '@playwright/test'
import { button, choice, field, fill, section, sheet } from './app'

export interface NewFinding {
  title: string
  severity?: 'Safety' | 'Major' | 'Minor'
  location?: string
  notes?: string
}

export async function fillFinding(page: Page, { title, severity, location, notes }: NewFinding) {
  await fill(sheet(page), {
    Title: title,
    ...(location && { Location: location }),
    ...(notes && { Notes: notes }),
  })
  if (severity) await choice(sheet(page), severity).click()
}

/** From the Inspection section, or from the viewer, which supplies the document and page. */
export async function addFinding(page: Page, finding: NewFinding) {
  await button(page, 'Add finding').click()
  await fillFinding(page, finding)
  await button(sheet(page), 'Save').click()
  await expect(sheet(page)).toBeHidden()
}

export async function saveAndAddAnother(page: Page) {
  await button(page, 'Save and add another').click()
  await expect(field(page, 'Title')).toHaveValue('')
}

export const findingRow = (page: Page, title: string) =>
  section(page).getByRole('button').filter({ hasText: title })
