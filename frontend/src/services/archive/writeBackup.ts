import {
  backedUpFilePath,
  BACKUP_FORMAT,
  backupTables,
  filesNamedBy,
  MANIFEST_PATH,
  partPath,
  type BackupManifest,
  type BackupPart,
} from '@deal-workspace/shared'
import type { Database } from '@/database'
import { countRows, readBackupRows } from '@/database/backup/readRows'
import { fileKeyOf, isIntact, type FileFolder } from '../files'
import type { OpenWorkspace } from '../openWorkspace'
import type { Report } from './progress'
import type { AddToZip } from './writeZip'

async function addRecords(
  trx: Database,
  add: AddToZip,
  report: Report,
): Promise<{ parts: BackupPart[]; fileKeys: Set<string> }> {
  const parts: BackupPart[] = []
  const fileKeys = new Set<string>()
  const total = await countRows(trx, backupTables)
  let done = 0
  for (const table of backupTables) {
    for await (const rows of readBackupRows(trx, table)) {
      report('Packing records', done / total)
      const bytes = new TextEncoder().encode(JSON.stringify(rows))
      const part = { table, rows: rows.length, key: await fileKeyOf(bytes, 'json') }
      await add(partPath(part), bytes)
      parts.push(part)
      for (const key of filesNamedBy(table, rows)) fileKeys.add(key)
      done += rows.length
    }
  }
  return { parts, fileKeys }
}

/** Returns the keys of those that the device has lost. One lost file must not keep the rest from safety. */
async function addFiles(
  folder: FileFolder,
  keys: readonly string[],
  add: AddToZip,
  report: Report,
): Promise<string[]> {
  const stored = new Set(await folder.keys())
  const lost: string[] = []
  for (const [done, key] of keys.entries()) {
    report('Packing files', done / keys.length)
    const bytes = stored.has(key) && (await folder.read(key))
    if (bytes && (await isIntact(key, bytes))) await add(backedUpFilePath(key), bytes)
    else lost.push(key)
  }
  return lost
}

/**
 * Writes the workspace as it is at one moment: the records are read in one transaction, and no file
 * is swept until the last has been copied.
 */
export function writeBackup(
  { store, files }: OpenWorkspace,
  add: AddToZip,
  report: Report,
): Promise<BackupManifest> {
  return files.withFolder(async (folder) => {
    const madeAt = store.newContext().now
    const { parts, fileKeys } = await store.db
      .transaction()
      .execute((trx) => addRecords(trx, add, report))
    const lostFiles = await addFiles(folder, [...fileKeys], add, report)
    const manifest: BackupManifest = { format: BACKUP_FORMAT, madeAt, parts, lostFiles }
    await add(MANIFEST_PATH, new TextEncoder().encode(JSON.stringify(manifest)))
    return manifest
  })
}
