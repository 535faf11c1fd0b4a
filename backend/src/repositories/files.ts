import { createHash, randomUUID } from 'node:crypto'
import { createReadStream } from 'node:fs'
import { mkdir, open, readdir, rename, rm, stat } from 'node:fs/promises'
import { dirname, join } from 'node:path'
import type { Readable } from 'node:stream'
import { DAY_MS } from '../core/time'

/** Both parts have passed their schemas, so neither can lead out of the folder. */
export interface FileAddress {
  workspaceId: string
  key: string
}

const incomingFolder = (dataDir: string): string => join(dataDir, 'files', 'incoming')

const pathOf = (dataDir: string, { workspaceId, key }: FileAddress): string =>
  join(dataDir, 'files', workspaceId, key)

function unlessMissing(error: NodeJS.ErrnoException): undefined {
  if (error.code !== 'ENOENT') throw error
}

async function flushFolder(path: string): Promise<void> {
  // Windows cannot flush a folder.
  if (process.platform === 'win32') return
  const folder = await open(path)
  await folder.sync().finally(() => folder.close())
}

export async function prepareFileFolders(dataDir: string): Promise<void> {
  await mkdir(incomingFolder(dataDir), { recursive: true, mode: 0o700 })
  await flushFolder(dataDir)
}

/** Keeps the bytes only if their SHA-256 is the key's. Once it says so, they outlast a power cut. */
export async function writeFile(
  dataDir: string,
  address: FileAddress,
  chunks: AsyncIterable<Buffer>,
): Promise<boolean> {
  const partial = join(incomingFolder(dataDir), randomUUID())
  const file = await open(partial, 'wx', 0o600)
  try {
    const hash = createHash('sha256')
    for await (const chunk of chunks) {
      hash.update(chunk)
      await file.appendFile(chunk)
    }
    if (!address.key.startsWith(`${hash.digest('hex')}.`)) return false
    await file.sync()

    const path = pathOf(dataDir, address)
    await mkdir(dirname(path), { recursive: true })
    await rename(partial, path)
    await flushFolder(dirname(path))
    await flushFolder(dirname(dirname(path)))
    return true
  } finally {
    await file.close()
    await rm(partial, { force: true })
  }
}

export function readFile(dataDir: string, address: FileAddress): Readable {
  return createReadStream(pathOf(dataDir, address))
}

export async function sizeOfFile(
  dataDir: string,
  address: FileAddress,
): Promise<number | undefined> {
  return (await stat(pathOf(dataDir, address)).catch(unlessMissing))?.size
}

/** A crash leaves its uploads behind. Recent ones may be another instance's, still arriving. */
export async function deleteAbandonedUploads(dataDir: string): Promise<void> {
  for (const name of await readdir(incomingFolder(dataDir))) {
    const path = join(incomingFolder(dataDir), name)
    const found = await stat(path).catch(unlessMissing)
    if (found && found.mtimeMs < Date.now() - DAY_MS) await rm(path, { force: true })
  }
}
