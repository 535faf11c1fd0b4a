import { readFileSync } from 'node:fs'
import type { FileChooser, Locator } from '@playwright/test'

/** Taps a control that opens the file picker, and picks these. */
export async function pickWith(control: Locator, files: Parameters<FileChooser['setFiles']>[0]) {
  const chooser = control.page().waitForEvent('filechooser')
  await control.click()
  await (await chooser).setFiles(files)
}

/** Taps a control, and gives the file that comes out. */
export async function downloadWith(control: Locator) {
  const started = control.page().waitForEvent('download')
  await control.click()
  const download = await started
  return { name: download.suggestedFilename(), buffer: readFileSync(await download.path()) }
}
