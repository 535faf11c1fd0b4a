import { readFileSync, truncateSync, writeFileSync } from 'node:fs'
import type { Page } from '@playwright/test'
import { button, openTab, section, startApp } from './steps/app'
import { addProperty } from './steps/deals'
import {
  chooseFiles,
  documentRow,
  expectPageShown,
  importPdf,
  makePdf,
  pdfFile,
} from './steps/documents'
import { samplePath } from './support/samples'
import { checkScreen } from './support/screens'
import { sha256, shareOut, storedFiles } from './support/storedFiles'
import { expect, test } from './support/test'

const rows = (page: Page) => section(page).getByRole('button', { name: /^Details of / })

test.beforeEach(async ({ page }) => {
  await startApp(page)
  await addProperty(page)
  await openTab(page, 'Documents')
})

test('acceptance 6: a 60 MB PDF is rejected with a size message and nothing is added', async ({
  page,
}, testInfo) => {
  await checkScreen(page, 'documents-empty')
  const path = testInfo.outputPath('Survey.pdf')
  writeFileSync(path, (await makePdf(1)).buffer)
  truncateSync(path, 60 * 1024 * 1024)
  await page.evaluate(() => {
    File.prototype.arrayBuffer = () => Promise.reject(new Error('It must not be read.'))
  })

  await chooseFiles(page, path)
  await expect(section(page).getByRole('alert')).toHaveText(
    '"Survey.pdf" is 60 MB. A PDF can be at most 50 MB.',
  )
  await expect(page.getByText('No documents yet')).toBeVisible()
  expect(await storedFiles(page)).toEqual([])
})

test('each file is judged by its content, and the good ones still import', async ({ page }) => {
  const contract = await makePdf(3, 'purchase_agreement.pdf')
  const misnamed = { ...(await makePdf(2, 'Seller disclosure')), mimeType: 'text/plain' }
  await chooseFiles(page, [
    pdfFile('Blank.pdf', ''),
    contract,
    pdfFile('Login page.pdf', '<html>Please sign in</html>'),
    pdfFile('Half.pdf', contract.buffer.subarray(0, contract.buffer.length / 2)),
    pdfFile('Hollow.pdf', '%PDF-1.7\nstartxref\n0\n%%EOF'),
    misnamed,
    { ...contract, name: 'purchase_agreement (1).pdf' },
  ])
  await expect(page.getByText('already in this deal, as "Purchase agreement"')).toBeVisible()
  await expect(section(page).getByRole('alert')).toHaveText([
    /"Blank.pdf" is empty/,
    /"Login page.pdf" is not a PDF/,
    /"Half.pdf" is damaged: its end is missing/,
    /"Hollow.pdf" is damaged: its pages cannot be read/,
  ])
  await checkScreen(page, 'documents-import-report')
  expect(await storedFiles(page)).toEqual(
    [contract, misnamed].map(({ buffer }) => `${sha256(buffer)}.pdf`).sort(),
  )

  await button(page, 'Open Purchase agreement').click()
  await expectPageShown(page, 1)
  expect(await shareOut(page)).toEqual({
    name: 'Purchase agreement.pdf',
    hash: sha256(contract.buffer),
  })
  await button(page, 'Back').click()
  await button(page, 'Dismiss').click()
  await expect(rows(page)).toHaveCount(2)
  await expect(documentRow(page, 'Purchase agreement')).toContainText('Contract · 3 pages')
  await expect(documentRow(page, 'Seller disclosure')).toContainText('Disclosure · 2 pages')
})

test('a full disk leaves no row and no file, and the import works once there is room', async ({
  page,
}) => {
  const report = await makePdf(2)
  const padded = pdfFile(report.name, Buffer.concat([report.buffer, Buffer.alloc(8_000_000, '\n')]))
  const devTools = await page.context().newCDPSession(page)
  const { origin } = new URL(page.url())
  const { usage } = await devTools.send('Storage.getUsageAndQuota', { origin })
  await devTools.send('Storage.overrideQuotaForOrigin', { origin, quotaSize: usage + 2_000_000 })

  await chooseFiles(page, padded)
  await expect(section(page).getByRole('alert')).toHaveText(
    /"Inspection report.pdf" could not be saved. This device is out of space/,
  )
  await expect(page.getByText('No documents yet')).toBeVisible()
  expect(await storedFiles(page)).toEqual([])

  await devTools.send('Storage.overrideQuotaForOrigin', { origin })
  await importPdf(page, padded)
})

test('a crash between the file and its row leaves neither after the next launch', async ({
  page,
}) => {
  const kept = await makePdf(1, 'Contract.pdf')
  await importPdf(page, kept)
  await page.evaluate(() => {
    const { close } = FileSystemWritableFileStream.prototype
    FileSystemWritableFileStream.prototype.close = function () {
      return close.call(this).then(() => new Promise(() => undefined))
    }
  })
  await chooseFiles(page, await makePdf(2))
  await expect(page.getByText('Importing 1 of 1')).toBeVisible()
  await expect.poll(() => storedFiles(page)).toHaveLength(2)
  await checkScreen(page, 'documents-importing')

  await page.reload()
  await expect(rows(page)).toHaveCount(1)
  await expect.poll(() => storedFiles(page)).toEqual([`${sha256(kept.buffer)}.pdf`])
})

test('every sample imports with its page count, opens, and is shared back unchanged', async ({
  page,
}) => {
  const [, ...lines] = readFileSync(samplePath('manifest.tsv'), 'utf8').trim().split('\n')
  const samples = lines.map((line) => {
    const [file, pages, notes] = line.split('\t')
    return { path: samplePath(file!), pages, password: /needs password (\w+)/.exec(notes!)?.[1] }
  })
  await chooseFiles(
    page,
    samples.map(({ path }) => path),
  )
  await expect(page.getByText(`Imported ${samples.length} documents`)).toBeVisible({
    timeout: 90_000,
  })
  await checkScreen(page, 'documents-samples')

  for (const { path, pages, password } of samples) {
    await test.step(path, async () => {
      const words = /([^/\\]+)\.pdf$/.exec(path)![1]!.replaceAll('-', ' ')
      await page.getByRole('searchbox', { name: 'Search documents' }).fill(words)
      await expect(rows(page)).toHaveCount(1)
      await section(page)
        .getByText(new RegExp(` · ${pages} pages? · `))
        .click()
      if (password) {
        await page.getByLabel('Password', { exact: true }).fill(password)
        await button(page, 'Open').click()
      }
      await expectPageShown(page, 1)
      await expect(button(page, `Page 1 of ${pages}`)).toBeVisible()
      expect((await shareOut(page)).hash).toBe(sha256(readFileSync(path)))
      await button(page, 'Back').click()
    })
  }
})
