import { button, openTab, sheet, startApp } from './steps/app'
import { backUp, chooseBackup, unzip } from './steps/archives'
import { addProperty } from './steps/deals'
import { importPdf, makePdf, readDocument } from './steps/documents'
import { enterTerms } from './steps/terms'
import { checkScreen } from './support/screens'
import { sha256, storedFiles } from './support/storedFiles'
import { expect, test } from './support/test'

const now = '2025-03-03T18:00:00Z'

test('a backup restored into an empty install gives the same records and files, and its reminders ring', async ({
  page,
  newDevice,
}) => {
  await startApp(page, { now })
  await addProperty(page, { client: 'Zoë Côté' })
  await enterTerms(page, { 'Acceptance date': '2025-03-03', 'Inspection days': '10' })
  await openTab(page, 'Documents')
  const contract = await makePdf(2, 'Contract.pdf')
  await importPdf(page, contract)
  await page.goto('/settings')
  await expect(page.getByText(/^No backup yet/)).toBeVisible()

  const backup = await backUp(page)
  expect(backup.name).toBe('Deal Workspace backup 2025-03-03.zip')
  await expect(sheet(page)).toContainText('1 deal, 1 person, 1 document and 0 attachments')
  await checkScreen(page, 'backup-done')
  await page.reload()
  await page.getByText(/^Last backup: Mar 3, 2025/).scrollIntoViewIfNeeded()
  await checkScreen(page, 'backup-settings')

  const fresh = await newDevice()
  await fresh.context().grantPermissions(['notifications'])
  const rung: string[] = []
  await fresh.exposeFunction('ring', (text: string) => rung.push(text))
  await fresh.addInitScript(`window.Notification = class extends Notification {
    constructor(title, options) { super(title, options); ring(title + ': ' + options.body) }
  }`)
  await fresh.clock.setSystemTime(new Date(now))
  await fresh.goto('/')
  await chooseBackup(fresh, { ...backup, name: 'march', mimeType: 'application/octet-stream' })
  await button(fresh, 'Restore').click()
  await expect(fresh.getByText('12 Alder Lane')).toBeVisible()

  // Parts and files are named by their SHA-256, and the manifest differs only in its time.
  const { 'deal-workspace-backup.json': _first, ...original } = await unzip(backup)
  const { 'deal-workspace-backup.json': _second, ...again } = await unzip(await backUp(fresh))
  expect(again).toEqual(original)
  expect(await storedFiles(fresh)).toEqual([`${sha256(contract.buffer)}.pdf`])
  await button(fresh, 'Done').click()

  await fresh.clock.setSystemTime(new Date('2025-03-12T20:00:00Z'))
  await fresh.clock.fastForward('01:00')
  await expect.poll(() => rung).toEqual(['Inspection contingency: Due Thu Mar 13 · 12 Alder Lane'])
  await openTab(fresh, 'Deals')
  await button(fresh, /12 Alder Lane/).click()
  await openTab(fresh, 'Documents')
  await readDocument(fresh, 'Contract')
})

test('a restore says what will go, and a bad archive is refused by name', async ({ page }) => {
  await startApp(page, { now })
  await addProperty(page)
  await page.goto('/')
  const backup = await backUp(page)
  await page.goto('/')
  await addProperty(page, { address: '7 Birch Court' })
  await openTab(page, 'Documents')
  await importPdf(page, await makePdf(1))
  await page.goto('/')
  await expect(page.getByText('7 Birch Court')).toBeVisible()
  await openTab(page, 'Settings')

  await chooseBackup(page, { ...backup, name: 'Half.zip', buffer: backup.buffer.subarray(0, 5000) })
  await expect(sheet(page).getByRole('alert')).toContainText('"Half.zip" is damaged')
  await checkScreen(page, 'restore-refused')
  await button(page, 'Close').click()

  await chooseBackup(page, backup)
  await expect(sheet(page)).toContainText('It holds 1 deal, 0 people, 0 documents')
  await expect(sheet(page)).toContainText('will go: 2 deals, 0 people, 1 document')
  await checkScreen(page, 'restore-confirm')
  await button(page, 'Replace with this backup').click()
  await expect(page.getByText('Backup restored')).toBeVisible()
  await openTab(page, 'Deals')
  await expect(page.getByText('12 Alder Lane')).toBeVisible()
  await expect(page.getByText('7 Birch Court')).toBeHidden()
  expect(await storedFiles(page)).toEqual([])
})
