import type { Page } from '@playwright/test'
import {
  createAccount,
  createSharedWorkspace,
  inviteAndJoin,
  switchWorkspace,
} from './steps/accounts'
import { button, choice, fill, openTab, sheet, startApp } from './steps/app'
import { confirmDateMoves } from './steps/deadlines'
import { addProperty } from './steps/deals'
import { expectPageShown } from './steps/documents'
import { enterTerms } from './steps/terms'
import { checkScreen } from './support/screens'
import { expect, test } from './support/test'

async function chooseToCopy(page: Page, deal: RegExp) {
  await openTab(page, 'Settings')
  await button(page, /^Copy to workspace/).click()
  await sheet(page).getByRole('checkbox', { name: deal }).click()
}

test('a deal copied from Local reaches a teammate with its files and trail', async ({
  page,
  newDevice,
}) => {
  test.slow()
  await startApp(page)
  await button(page, 'Load a sample deal').click()
  await button(page, 'Back').click()
  await addProperty(page, { address: '9 Birch Road' })
  await enterTerms(page, { 'Acceptance date': '3/3/2025', 'Inspection days': '10' })
  await openTab(page, 'Deadlines')
  await button(page, /^Calendar days/).click()
  await choice(page, 'Next business day').click()
  await button(page, 'Save counting').click()
  await expect(sheet(page)).toBeHidden()
  await button(page, 'Back').click()
  await openTab(page, 'Settings')
  await button(page, /^Sign in/).click()
  await createAccount(page, 'Olive Owner')
  await createSharedWorkspace(page)
  await openTab(page, 'Settings')
  await button(page, /^Holidays/).click()
  await button(page, 'Add holiday').click()
  await fill(sheet(page), { Name: 'Office closed', Date: '3/13/2025' })
  await button(page, 'Save holiday').click()
  await expect(page.getByRole('checkbox', { name: 'Office closed' })).toBeChecked()
  await button(page, 'Close').click()
  await switchWorkspace(page, 'Local')
  await chooseToCopy(page, /Dana Ruiz/)
  await checkScreen(page, 'copy-choose')
  await button(page, 'Copy 1 deal').click()
  await expect(page.getByRole('dialog', { name: '1 deal copied' })).toBeVisible()
  await button(page, 'Done').click()

  await chooseToCopy(page, /Dana Ruiz/)
  await button(page, 'Choose all shown').click()
  await button(page, 'Copy 2 deals').click()
  await confirmDateMoves(page, 'Thu Mar 13 → Fri Mar 14')
  await expect(sheet(page).getByText('Already there')).toBeVisible()
  await expect(page.getByRole('dialog', { name: '1 deal copied' })).toBeVisible()
  await checkScreen(page, 'copy-report')
  await button(page, 'Done').click()

  await switchWorkspace(page, 'Northside Team')
  const teammate = await newDevice()
  await inviteAndJoin(page, teammate, 'Cory Coordinator', 'Coordinator')
  await expect(button(teammate, /9 Birch Road/)).toBeVisible()
  await button(teammate, /\$412,000.*Olive Owner/).click()
  await openTab(teammate, 'Activity')
  await expect(teammate.getByText('Copied from Local')).toBeVisible()
  await expect(teammate.getByText('Copied in by Olive Owner').first()).toBeVisible()
  await checkScreen(teammate, 'copy-trail')
  await openTab(teammate, 'Documents')
  await button(teammate, /^Inspection report/).click()
  await expectPageShown(teammate, 1)
})
