import { createSharedWorkspace, inviteAndJoin, signUp } from './steps/accounts'
import { button, fill, openTab, sheet, startApp } from './steps/app'
import { downloadZip, unzip } from './steps/archives'
import { addProperty } from './steps/deals'
import { importPdf, makePdf } from './steps/documents'
import { checkScreen } from './support/screens'
import { sha256 } from './support/storedFiles'
import { expect, test } from './support/test'

test("a cancelled deal's file is offered before deleting, and never silently lacks a file", async ({
  page,
}) => {
  await startApp(page, { now: '2025-03-03T18:00:00Z' })
  await addProperty(page)
  await openTab(page, 'Documents')
  const [contract, report] = [await makePdf(1, 'Contract.pdf'), await makePdf(2)]
  await importPdf(page, contract)
  await importPdf(page, report)
  await button(page, 'Deal menu').click()
  await button(page, 'Cancel deal').click()
  await fill(page, { Reason: 'Buyer walked away' })
  await button(page, 'Cancel deal').click()
  await button(page, 'Deal menu').click()
  await button(page, 'Delete property').click()
  const offer = button(page, /^Export deal file/)
  await expect(offer).toContainText('Cancelled')
  await checkScreen(page, 'export-before-delete')

  const whole = await downloadZip(page, offer)
  expect(whole.name).toBe('Deal file 2025-03-03 12 Alder Lane.zip')
  const contents = await unzip(whole)
  const closingPackage = Object.keys(contents).at(-1)!
  expect(contents).toEqual({
    'Documents/Contract/Contract.pdf': contract.buffer,
    'Documents/Inspection/Inspection report.pdf': report.buffer,
    [closingPackage]: expect.any(Buffer),
  })
  expect(closingPackage).toMatch(/Closing package.*\.html$/)
  expect(contents[closingPackage]!.toString()).toContain('12 Alder Lane')
  await checkScreen(page, 'export-done')
  await button(page, 'Done').click()

  await page.evaluate(
    async (key) => {
      const root = await navigator.storage.getDirectory()
      await (await root.getDirectoryHandle('files-local')).removeEntry(key)
    },
    `${sha256(contract.buffer)}.pdf`,
  )
  await offer.click()
  await expect(sheet(page).getByRole('alert')).toContainText('Documents/Contract/Contract.pdf')
  await checkScreen(page, 'export-failed')
  const partial = await unzip(await downloadZip(page, button(page, 'Export without missing files')))
  await expect(sheet(page)).toContainText('lacks 1 file')
  expect(partial['Missing files.txt']!.toString()).toContain('Documents/Contract/Contract.pdf')
  expect(partial['Documents/Inspection/Inspection report.pdf']).toEqual(report.buffer)
})

test("a viewer's export downloads the files that their device lacks", async ({
  page,
  newDevice,
}) => {
  await signUp(page, 'Olivia Park')
  await createSharedWorkspace(page)
  await addProperty(page)
  await openTab(page, 'Documents')
  const contract = await makePdf(1, 'Contract.pdf')
  const uploaded = page.waitForResponse((answer) => answer.request().method() === 'PUT')
  await importPdf(page, contract)
  await uploaded
  await button(page, 'Back').click()
  const viewer = await newDevice()
  await inviteAndJoin(page, viewer, 'Vera Shah', 'Viewer')

  await viewer.route('**/files/**', (route) => route.abort())
  await button(viewer, /12 Alder Lane/).click()
  await button(viewer, 'Generate').click()
  await button(viewer, 'Export deal file').click()
  await expect(sheet(viewer).getByRole('alert')).toContainText('Documents/Contract/Contract.pdf')

  await viewer.unroute('**/files/**')
  const contents = await unzip(await downloadZip(viewer, button(viewer, 'Try again')))
  expect(contents['Documents/Contract/Contract.pdf']).toEqual(contract.buffer)
})
