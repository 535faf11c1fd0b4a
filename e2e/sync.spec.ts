import type { Page } from '@playwright/test'
import { createSharedWorkspace, inviteAndJoin, openMembers, signUp } from './steps/accounts'
import { button, choice, fill, openTab, section, sheet } from './steps/app'
import { addDeadline, deadlineRow } from './steps/deadlines'
import { addProperty } from './steps/deals'
import { documentRow, expectPageShown, importPdf, makePdf, readDocument } from './steps/documents'
import { addFinding, findingRow } from './steps/inspection'
import { attach, makePhoto } from './steps/repairs'
import { expectSoon, goOffline, reconnect } from './steps/sync'
import { checkScreen } from './support/screens'
import { sha256, shareOut } from './support/storedFiles'
import { expect, test } from './support/test'

const ADDRESS = /12 Alder Lane/

/** Olivia owns the workspace and Carl coordinates. Both end in the same section of one deal. */
async function shareDeal(olivia: Page, carl: Page, tab: string) {
  await signUp(olivia, 'Olivia Owens')
  await createSharedWorkspace(olivia)
  await addProperty(olivia)
  await button(olivia, 'Back').click()
  await inviteAndJoin(olivia, carl, 'Carl Cruz', 'Coordinator')
  for (const page of [olivia, carl]) {
    await button(page, ADDRESS).click()
    await openTab(page, tab)
  }
}

async function renameDeadline(page: Page, title: string, newTitle: string) {
  await deadlineRow(page, title).click()
  await button(sheet(page), 'Edit').click()
  await fill(sheet(page), { Title: newTitle })
  await button(page, 'Save deadline').click()
  await expect(button(page, 'Save deadline')).toBeHidden()
  await button(page, 'Close').click()
}

test('acceptance 11: a deadline added in airplane mode reaches a teammate, and a lost edit is told', async ({
  page: olivia,
  newDevice,
}) => {
  const carl = await newDevice()
  await shareDeal(olivia, carl, 'Deadlines')

  await goOffline(olivia)
  await addDeadline(olivia, 'Survey', '6/12/2031')
  await expect(deadlineRow(olivia, 'Survey')).toContainText('Pending sync')
  await expect(olivia.getByText(/^Pending sync · Austin/)).toBeVisible()
  await checkScreen(olivia, 'sync-pending-deadline')
  await openTab(olivia, 'Activity')
  await expect(section(olivia).getByText('Pending sync')).toHaveCount(1)
  await button(olivia, 'Back').click()
  await expect(button(olivia, ADDRESS)).toContainText('Pending sync')
  await button(olivia, 'Sync status: not in sync').click()
  await expect(sheet(olivia)).toContainText('Pending sync: 1 change')
  await expect(sheet(olivia)).toContainText('Last synced')
  await expect(sheet(olivia)).toContainText('The server could not be reached.')
  await checkScreen(olivia, 'sync-status-offline')
  await expect(deadlineRow(carl, 'Survey')).toBeHidden()

  await reconnect(olivia)
  await expectSoon(sheet(olivia)).toContainText('Up to date')
  await expectSoon(deadlineRow(carl, 'Survey')).toBeVisible()
  await button(olivia, 'Close').click()
  await expect(olivia.getByText('Pending sync')).toHaveCount(0)

  // Both rename it. The versions tie, so the one that the server has already stays.
  await button(olivia, ADDRESS).click()
  await openTab(olivia, 'Deadlines')
  await goOffline(olivia)
  await renameDeadline(olivia, 'Survey', 'Boundary survey')
  const pushed = carl.waitForResponse('**/sync/push')
  await renameDeadline(carl, 'Survey', 'Land survey')
  await pushed
  await reconnect(olivia)
  await expectSoon(olivia.getByText('1 change of yours was not kept')).toBeVisible()
  await expect(deadlineRow(olivia, 'Land survey')).toBeVisible()

  await olivia.reload()
  await expect(button(olivia, 'Review')).toBeVisible()
  await checkScreen(olivia, 'sync-lost-bar')
  await button(olivia, 'Review').click()
  await expect(sheet(olivia)).toContainText('Boundary survey')
  await checkScreen(olivia, 'sync-lost-sheet')
  await button(olivia, 'Got it').click()
  await expect(sheet(olivia)).toBeHidden()
  await expect(button(olivia, 'Review')).toBeHidden()

  await openTab(carl, 'Activity')
  await expectSoon(section(carl).getByText(/^Overwritten: deadline/)).toBeVisible()
  await expect(section(carl).getByText(/^Olivia Owens’s change/)).toBeVisible()
  await expect(section(carl)).toContainText('Boundary survey')
  await expect(button(carl, 'Review')).toBeHidden()
  await checkScreen(carl, 'sync-overwritten-entry')
})

test('work done before becoming a viewer is undone, and its file can be saved', async ({
  page: olivia,
  newDevice,
}) => {
  const carl = await newDevice()
  await shareDeal(olivia, carl, 'Documents')
  const addendum = await makePdf(1, 'Addendum.pdf')
  // A browser must be online to load its PDF reader, so only sync is cut off.
  await carl.route('**/sync/**', (route) => route.abort())
  await importPdf(carl, addendum)
  await expect(documentRow(carl, 'Addendum')).toContainText('Pending sync')

  await button(olivia, 'Back').click()
  await openMembers(olivia)
  await button(olivia, /^Carl Cruz/).click()
  await choice(sheet(olivia), 'Viewer').click()
  await button(olivia, 'Save role').click()
  await expect(sheet(olivia)).toBeHidden()

  await carl.unrouteAll()
  await goOffline(carl)
  await reconnect(carl)
  await expectSoon(carl.getByText(/read-only for you/)).toBeVisible()
  await expect(documentRow(carl, 'Addendum')).toBeHidden()
  await button(carl, 'Review').click()
  await expect(sheet(carl)).toContainText('Viewers can read and export, but not edit.')
  await checkScreen(carl, 'sync-refused-file')
  const saved = await shareOut(carl, 'Save file: Addendum')
  expect(saved).toEqual({ name: 'Addendum.pdf', hash: sha256(addendum.buffer) })
  await button(carl, 'Dismiss').click()
  await expect(sheet(carl)).toContainText('may hold the only copy')
  await button(carl, 'Dismiss').click()
  await expect(sheet(carl)).toBeHidden()
  await openTab(carl, 'Activity')
  await expect(section(carl)).toContainText('Added property')
  await expect(section(carl)).not.toContainText('Addendum')

  await button(olivia, 'Back').click()
  await button(olivia, /^Workspace activity/).click()
  await expectSoon(olivia.getByText('Role: Coordinator → Viewer')).toBeVisible()
  await checkScreen(olivia, 'sync-member-entries')
})

test('files read "Uploading" until they arrive, and then open offline', async ({
  page: olivia,
  newDevice,
}) => {
  const carl = await newDevice()
  await shareDeal(olivia, carl, 'Documents')
  const [report, disclosure] = [await makePdf(3), await makePdf(1, 'Disclosure.pdf')]
  let letThrough = () => {}
  const isLetThrough = new Promise<void>((resolve) => (letThrough = resolve))
  await olivia.route('**/files/**', (route) => isLetThrough.then(() => route.continue()))
  await importPdf(olivia, report)
  await importPdf(olivia, disclosure)
  await openTab(olivia, 'Inspection')
  await addFinding(olivia, { title: 'Cracked slab' })
  await findingRow(olivia, 'Cracked slab').click()
  await attach(olivia, 'Photos', await makePhoto(olivia))

  await expectSoon(documentRow(carl, 'Disclosure')).toContainText('Uploading')
  await checkScreen(carl, 'sync-uploading-rows')
  await openTab(carl, 'Inspection')
  await expectSoon(findingRow(carl, 'Cracked slab')).toBeVisible()
  await findingRow(carl, 'Cracked slab').click()
  await expectSoon(button(sheet(carl), /^Open /)).toContainText('Uploading')
  await checkScreen(carl, 'sync-uploading-photo')
  await button(carl, 'Close').click()
  await openTab(carl, 'Documents')
  await documentRow(carl, 'Inspection report').click()
  await expect(carl.getByRole('heading', { name: 'Uploading' })).toBeVisible()
  await checkScreen(carl, 'sync-uploading-reader')

  letThrough()
  await expectSoon(carl.getByRole('heading', { name: 'Uploading' })).toBeHidden()
  await expectPageShown(carl, 1)
  await button(carl, 'Back').click()
  await expectSoon(section(carl).getByText('Uploading')).toHaveCount(0)

  await goOffline(carl)
  await documentRow(carl, 'Inspection report').click()
  expect((await shareOut(carl)).hash).toBe(sha256(report.buffer))
  await button(carl, 'Back').click()
  await documentRow(carl, 'Disclosure').click()
  await expect(carl.getByText(/not on this device yet/)).toBeVisible()
  await checkScreen(carl, 'sync-not-downloaded')
  await reconnect(carl)
  await expectSoon(carl.getByText(/not on this device yet/)).toBeHidden()
  await expectPageShown(carl, 1)
  await button(carl, 'Back').click()
  await readDocument(carl, 'Inspection report')
})

test('an app too old for its server is told to update, and keeps its queue', async ({ page }) => {
  await signUp(page, 'Olivia Owens')
  await createSharedWorkspace(page)
  await page.route('**/sync/push', (route) =>
    route.continue({ postData: { ...route.request().postDataJSON(), protocol: 0 } }),
  )
  await addProperty(page)
  await expect(page.getByText('An update is needed to sync')).toBeVisible()
  await button(page, 'Details').click()
  await expect(sheet(page)).toContainText('Pending sync: 1 change')
  await checkScreen(page, 'sync-update-needed')

  await page.unrouteAll()
  await button(page, 'Sync now').click()
  await expect(sheet(page)).toContainText('Up to date')
  await expect(page.getByText('An update is needed to sync')).toBeHidden()
})
