import { readdirSync } from 'node:fs'
import { cancelDeal } from '@deal-workspace/shared'
import { waitFor } from 'expo-router/testing-library'
import { namedFiles } from './sqlite/everyRecord'
import { chooseFiles } from './standIns/documentPicker'
import { pendingReminders } from './standIns/notifee'
import { sharedFiles } from './standIns/sharing'
import { launchApp, quitApp, see, tap } from './support/app'
import { contentsOf, fillWorkspace, unzip } from './support/archives'
import { setClock } from './support/clock'
import { cachePath, wipeDisk } from './support/disk'
import { openBareWorkspace } from './support/workspaces'

const openLocal = () => openBareWorkspace('local', 'America/Chicago')

beforeEach(() => setClock('2025-03-10T18:00:00Z'))

test('a backup restored into an empty install gives identical records and file hashes, and schedules its reminders', async () => {
  const original = await openLocal()
  await fillWorkspace(original)
  const before = await contentsOf(original)
  launchApp('/settings')
  await tap(/^Back up now/)
  await see(/holds 2 deals, 5 people, 1 document and 1 attachment/)
  await tap('Done')
  await see(/^Last backup: Mar 10, 2025/)
  const [backup] = sharedFiles
  expect(backup).toMatchObject({
    name: 'Deal Workspace backup 2025-03-10.zip',
    mimeType: 'application/zip',
  })

  quitApp()
  wipeDisk()
  expect(pendingReminders()).toEqual([])
  launchApp()
  chooseFiles(backup!)
  await tap('Restore from a backup')
  await tap('Restore')
  await see('7 Birch Court')

  // Each at 09:00 in Chicago, the day before its deadline.
  await waitFor(() =>
    expect(
      pendingReminders()
        .map(({ at }) => at)
        .sort(),
    ).toEqual(['03-12', '03-19', '03-23', '04-06'].map((day) => `2025-${day}T14:00:00.000Z`)),
  )
  expect(await contentsOf(await openLocal())).toEqual(before)
  expect(readdirSync(cachePath())).toEqual([])
})

test("a cancelled deal's file holds its Closing Package as a PDF, and each original", async () => {
  const open = await openLocal()
  const transactionId = await fillWorkspace(open)
  await open.run(cancelDeal, { transactionId, cancelReason: 'The seller withdrew' })
  launchApp(`/deals/${transactionId}/overview`)
  await tap(/^Generate/)
  await tap('Export deal file')
  await see(/holds the Closing Package, 1 document and 1 attachment/)

  const [report, receipt, closingPackage] = Object.entries(await unzip(sharedFiles[0]!.bytes))
  expect(report).toEqual(['Documents/Inspection/Inspection report.pdf', namedFiles.report.bytes])
  expect(receipt).toEqual([
    expect.stringMatching(/^Evidence\/Repairs\/.+\/Receipt.txt$/),
    namedFiles.receipt.bytes,
  ])
  expect(closingPackage![0]).toMatch(/Closing package.*\.pdf$/)
  expect(new TextDecoder().decode(closingPackage![1].subarray(0, 5))).toBe('%PDF-')
})
