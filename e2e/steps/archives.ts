import { readFileSync } from 'node:fs'
import { expect, type Locator, type Page } from '@playwright/test'
import { Uint8ArrayReader, Uint8ArrayWriter, ZipReader } from '@zip.js/zip.js'
import { button, openTab } from './app'

export interface SavedZip {
  name: string
  mimeType: string
  buffer: Buffer
}

/** Taps the control, and gives the ZIP that comes out. The sheet that reports it stays open. */
export async function downloadZip(page: Page, control: Locator): Promise<SavedZip> {
  const started = page.waitForEvent('download')
  await control.click()
  const download = await started
  await expect(button(page, 'Done')).toBeVisible()
  const buffer = readFileSync(await download.path())
  return { name: download.suggestedFilename(), mimeType: 'application/zip', buffer }
}

export async function backUp(page: Page) {
  await openTab(page, 'Settings')
  return downloadZip(page, button(page, /^Back up now/))
}

export async function chooseBackup(page: Page, file: SavedZip | string) {
  const chooser = page.waitForEvent('filechooser')
  await button(page, /^Restore from a backup/).click()
  await (await chooser).setFiles(file)
}

export async function unzip({ buffer }: SavedZip) {
  const contents: Record<string, Buffer> = {}
  const source = new Uint8ArrayReader(new Uint8Array(buffer))
  for (const entry of await new ZipReader(source, { checkCrc32: true }).getEntries()) {
    if (!entry.directory)
      contents[entry.filename] = Buffer.from(await entry.getData(new Uint8ArrayWriter()))
  }
  return contents
}
