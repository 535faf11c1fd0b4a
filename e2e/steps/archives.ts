import { expect, type Locator, type Page } from '@playwright/test'
import { Uint8ArrayReader, Uint8ArrayWriter, ZipReader } from '@zip.js/zip.js'
import { button, openTab } from './app'
import type { TestFile } from './documents'
import { downloadWith, pickWith } from './files'

/** Taps the control, and gives the ZIP that comes out. The sheet that reports it stays open. */
export async function downloadZip(page: Page, control: Locator): Promise<TestFile> {
  const saved = await downloadWith(control)
  await expect(button(page, 'Done')).toBeVisible()
  return { ...saved, mimeType: 'application/zip' }
}

export async function backUp(page: Page) {
  await openTab(page, 'Settings')
  return downloadZip(page, button(page, /^Back up now/))
}

export async function chooseBackup(page: Page, file: TestFile | string) {
  await pickWith(button(page, /^Restore from a backup/), file)
}

export async function unzip({ buffer }: TestFile) {
  const contents: Record<string, Buffer> = {}
  const source = new Uint8ArrayReader(new Uint8Array(buffer))
  for (const entry of await new ZipReader(source, { checkCrc32: true }).getEntries()) {
    if (!entry.directory)
      contents[entry.filename] = Buffer.from(await entry.getData(new Uint8ArrayWriter()))
  }
  return contents
}
