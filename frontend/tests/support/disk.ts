import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { pathToFileURL } from 'node:url'

let root = ''
let filesCached = 0

/** Gives the phone an empty disk, as after a fresh install. Each test starts with one. */
export function wipeDisk() {
  if (root) rmSync(root, { recursive: true, force: true })
  root = mkdtempSync(join(tmpdir(), 'deal-workspace-'))
  for (const folder of ['documents', 'cache']) mkdirSync(join(root, folder))
}

export const documentsPath = (...parts: string[]) => join(root, 'documents', ...parts)
export const cachePath = (...parts: string[]) => join(root, 'cache', ...parts)

/** Leaves a file in the cache under a name of its own, as the pickers do. Returns its URI. */
export function cacheFile(bytes: Uint8Array, extension: string) {
  const path = cachePath(`copy-${filesCached++}.${extension}`)
  writeFileSync(path, bytes)
  return pathToFileURL(path).href
}

beforeEach(wipeDisk)
afterAll(() => rmSync(root, { recursive: true, force: true }))
