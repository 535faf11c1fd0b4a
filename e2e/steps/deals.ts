import { expect, type Page } from '@playwright/test'
import { button, choice, fill, pickNewPerson, sheet } from './app'

interface NewProperty {
  address?: string
  type?: string
  side?: string
  client?: string
}

/** From the Deals List, adds a property and lands on its Overview. */
export async function addProperty(
  page: Page,
  { address = '12 Alder Lane', type, side, client }: NewProperty = {},
) {
  await button(page, 'Add property').click()
  await fill(page, {
    'Street address': address,
    City: 'Austin',
    'State or region': 'TX',
    'Postal code': '78757',
  })
  if (type) await choice(sheet(page), type).click()
  if (side) await choice(sheet(page), side).click()
  if (client) {
    await button(page, /^Client:/).click()
    await pickNewPerson(page, client)
  }
  await button(page, 'Save property').click()
  await expect(page.getByRole('heading', { name: address, level: 1 })).toBeVisible()
}

export async function moveToStage(page: Page, stage: string) {
  await button(page, /^Stage:/).click()
  await choice(sheet(page), stage).click()
  await button(page, `Move to ${stage}`).click()
  await expect(button(page, `Stage: ${stage}`)).toBeVisible()
}
