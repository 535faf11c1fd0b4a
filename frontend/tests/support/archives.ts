import { readdirSync, readFileSync } from 'node:fs'
import {
  Uint8ArrayReader,
  Uint8ArrayWriter,
  ZipReader,
  ZipWriter,
  type ZipWriterConstructorOptions,
} from '@zip.js/zip.js/index-native.cjs'
import { attachmentExtension } from '@deal-workspace/shared'
import { checkBackup, restoreBackup, shareZip, writeBackup, type Report } from '@/services/archive'
import type { OpenWorkspace } from '@/services/openWorkspace'
import { pickFiles } from '@/services/picker'
import { addEveryRecord, namedFiles, readEverything } from '../sqlite/everyRecord'
import { chooseFiles } from '../standIns/documentPicker'
import { sharedFiles } from '../standIns/sharing'
import { documentsPath } from './disk'
import { keyOf } from './hashes'

export type Unzipped = Record<string, Uint8Array>

export async function unzip(bytes: Uint8Array) {
  const contents: Unzipped = {}
  const reader = new ZipReader(new Uint8ArrayReader(bytes), { checkCrc32: true })
  for (const entry of await reader.getEntries())
    if (!entry.directory) contents[entry.filename] = await entry.getData(new Uint8ArrayWriter())
  return contents
}

export async function zip(contents: Unzipped, options: ZipWriterConstructorOptions = {}) {
  const writer = new ZipWriter(new Uint8ArrayWriter(), options)
  for (const [path, bytes] of Object.entries(contents))
    await writer.add(path, new Uint8ArrayReader(bytes))
  return writer.close()
}

/** Every record type, with the files that they name. Returns the open deal's id. */
export function fillWorkspace({ store, files }: OpenWorkspace) {
  return files.withFolder(async (folder) => {
    for (const { fileKey, bytes } of Object.values(namedFiles)) await folder.write(fileKey, bytes)
    return addEveryRecord(store)
  })
}

/** A workspace's rows, who wrote them, and its files as hashed from the disk. */
export async function contentsOf({ key, store }: OpenWorkspace) {
  const hashOf = (name: string) =>
    keyOf(readFileSync(documentsPath('files', key, name)), attachmentExtension(name))
  return {
    ...(await readEverything(store)),
    storedPeople: await store.db.selectFrom('person').selectAll().execute(),
    files: readdirSync(documentsPath('files', key)).map(hashOf),
  }
}

const quiet: Report = () => undefined

export async function backUp(open: OpenWorkspace, report = quiet) {
  await shareZip('Backup.zip', (add) => writeBackup(open, add, report))
  return sharedFiles.at(-1)!.bytes
}

export async function check(bytes: Uint8Array) {
  chooseFiles({ name: 'Backup.zip', bytes })
  return checkBackup((await pickFiles())[0]!, quiet)
}

export const restore = async (open: OpenWorkspace, bytes: Uint8Array, report = quiet) =>
  restoreBackup(open, await check(bytes), report)
