import { createHash } from 'node:crypto'
import type { Page } from '@playwright/test'
import { button } from '../steps/app'
import { downloadWith } from '../steps/files'

export const sha256 = (bytes: Uint8Array) => createHash('sha256').update(bytes).digest('hex')

/** The names in the local workspace's files folder. */
export const storedFiles = (page: Page) =>
  page.evaluate(async () => {
    const root = await navigator.storage.getDirectory()
    const names: string[] = []
    for await (const name of (await root.getDirectoryHandle('files-local')).keys()) names.push(name)
    return names.sort()
  })

/** Taps Share, and gives the name and hash of what comes out. */
export async function shareOut(page: Page, buttonName = 'Share') {
  const { name, buffer } = await downloadWith(button(page, buttonName))
  return { name, hash: sha256(buffer) }
}
