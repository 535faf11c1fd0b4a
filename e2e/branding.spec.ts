import type { Page } from '@playwright/test'
import { createSharedWorkspace, inviteAndJoin, signUp } from './steps/accounts'
import { button, choice, fill, openTab, sheet, startApp } from './steps/app'
import { pickWith } from './steps/files'
import { preview, printedPages } from './steps/printouts'
import { makePhoto } from './steps/repairs'
import { checkScreen } from './support/screens'
import { storedFiles } from './support/storedFiles'
import { expect, test } from './support/test'

const logo = (page: Page) => page.getByRole('img', { name: 'Brokerage logo' }).first()

test('a brand dresses the app and its printouts, and can be reset', async ({ page }) => {
  await startApp(page, { now: '2026-09-15T15:00:00Z' })
  await openTab(page, 'Settings')
  await button(page, /^Brokerage name/).click()
  await fill(sheet(page), { 'Brokerage name': 'Côté & Sons Realty' })
  await button(page, 'Save').click()
  await button(page, /^Colours/).click()
  await fill(sheet(page), { Primary: 'navy' })
  await choice(page.getByRole('radiogroup', { name: 'Accent swatches' }), 'Gold').click()
  await button(page, 'Save colours').click()
  await expect(page.getByText('Enter a hex colour, such as #1E3A8A.')).toBeVisible()
  await fill(sheet(page), { Primary: '7a1f3d' })
  await checkScreen(page, 'colours')
  await button(page, 'Save colours').click()

  const broken = { name: 'logo.png', mimeType: 'image/png', buffer: Buffer.from('not a picture') }
  await pickWith(button(page, /^Logo/), broken)
  await expect(page.getByText(/could not be read as a picture/)).toBeVisible()
  await pickWith(button(page, /^Logo/), await makePhoto(page, 'Côté'))
  await expect(logo(page)).toBeVisible()
  await pickWith(button(page, /^Background image/), await makePhoto(page, ''))
  await expect(button(page, 'Remove background image')).toBeVisible()
  await checkScreen(page, 'branding')

  await page.goto('/')
  await page.emulateMedia({ colorScheme: 'light' })
  await expect(logo(page)).toBeVisible()
  await expect(page.getByTestId('backdrop').locator('img')).toHaveCount(1)
  await expect(button(page, 'Add property')).toHaveCSS(
    'background-color',
    /^rgb\(1\d\d, \d\d, \d\d/,
  )
  await button(page, 'Load a sample deal').click()
  await expect(button(page, 'Generate')).toBeVisible()
  await checkScreen(page, 'branded-deal')
  await button(page, 'Generate').click()
  await button(page, /^Summary/).click()
  expect((await printedPages(page, 'branded-summary'))[0]).toContain('Côté & Sons Realty')
  const paper = preview(page).contentFrame()
  await expect(paper.getByRole('img', { name: 'Logo' })).toHaveJSProperty('naturalWidth', 800)
  await expect(paper.getByRole('heading', { name: 'Terms' })).toHaveCSS('color', 'rgb(122, 31, 61)')

  await page.goto('/settings')
  await button(page, 'Reset branding').click()
  await button(sheet(page), 'Reset').click()
  await expect(page.getByTestId('backdrop')).toHaveCount(0)
  await expect(logo(page)).toBeHidden()
  await expect(page.getByText('Côté & Sons Realty')).toBeVisible()
  await expect.poll(() => storedFiles(page)).toEqual([expect.stringMatching(/\.pdf$/)])
})

test("a teammate gets the owner's brand once it can be fetched, and cannot change it", async ({
  page,
  newDevice,
}) => {
  await signUp(page, 'Olive Owner')
  await createSharedWorkspace(page)
  await openTab(page, 'Settings')
  await pickWith(button(page, /^Logo/), await makePhoto(page, 'Harbor'))
  await expect(logo(page)).toBeVisible()

  const teammate = await newDevice()
  await teammate.route('/files/**', (route) => route.abort())
  await inviteAndJoin(page, teammate, 'Cory Coordinator', 'Coordinator')
  await openTab(teammate, 'Settings')
  await expect(button(teammate, /^Logo Not on this device yet/)).toBeDisabled()
  await expect(button(teammate, /^Colours/)).toBeDisabled()
  await teammate.unroute('/files/**')
  await expect(logo(teammate)).toBeVisible({ timeout: 45_000 })
})
