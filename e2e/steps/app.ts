import { expect, type Locator, type Page } from '@playwright/test'

type Place = Page | Locator

/** Controls are found by role, which leaves out covered sheets and off-screen sections. */
export const button = (place: Place, name: string | RegExp) =>
  place.getByRole('button', { name, exact: true })
export const field = (place: Place, name: string) =>
  place.getByRole('textbox', { name, exact: true })
export const choice = (place: Place, name: string | RegExp) =>
  place.getByRole('radio', { name, exact: true })
export const sheet = (page: Page) => page.getByRole('dialog')
export const section = (page: Page) => page.getByRole('tabpanel')

export async function fill(place: Place, values: Record<string, string>) {
  for (const [name, text] of Object.entries(values)) await field(place, name).fill(text)
}

/** Opens the app with its theme set to System. */
export async function openApp(page: Page, url = '/') {
  await page.addInitScript(() => {
    const state = { theme: 'system' }
    localStorage['device-settings'] ??= JSON.stringify({ state, version: 0 })
  })
  await page.emulateMedia({ colorScheme: 'dark' })
  await page.goto(url)
}

/** Opens a fresh install and goes through onboarding. `now` sets the clock, which then runs. */
export async function startApp(page: Page, { now }: { now?: string } = {}) {
  if (now) await page.clock.setSystemTime(new Date(now))
  await openApp(page)
  await button(page, 'Use on this device').click()
  await expect(page.getByText('No properties yet')).toBeVisible()
}

/** Goes to a section of the open deal, or to one of the home tabs. */
export async function openTab(page: Page, name: string) {
  await page.getByRole('tab', { name, exact: true }).click()
  await expect(page.getByRole('tab', { name, exact: true })).toHaveAttribute(
    'aria-selected',
    'true',
  )
}

/** With the person picker showing, adds a person on the spot. */
export async function pickNewPerson(
  page: Page,
  name: string,
  details: Record<string, string> = {},
) {
  await button(page, 'New person').click()
  await fill(sheet(page), { Name: name, ...details })
  await button(page, 'Save person').click()
  await expect(button(page, 'Save person')).toBeHidden()
}
