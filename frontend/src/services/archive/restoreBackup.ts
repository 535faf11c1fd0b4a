import { filesNamedBy, recordTypes } from '@deal-workspace/shared'
import { replaceRows } from '@/database/backup/replaceRows'
import { isIntact, type FileFolder } from '../files'
import type { OpenWorkspace } from '../openWorkspace'
import { BackupArchive } from './backupArchive'
import type { Report } from './progress'
import type { ZipSource } from './readZip'

export interface CheckedBackup {
  archive: BackupArchive
  fileKeys: ReadonlySet<string>
}

/** Reads every record and file, and changes nothing. Throws `BadBackup`. */
export async function checkBackup(source: ZipSource, report: Report): Promise<CheckedBackup> {
  const archive = await BackupArchive.open(source)
  const { parts, lostFiles } = archive.manifest
  const fileKeys = new Set<string>()
  for (const [done, part] of parts.entries()) {
    report('Checking records', done / parts.length)
    for (const key of filesNamedBy(part.table, await archive.rowsOf(part))) fileKeys.add(key)
  }
  for (const key of lostFiles) fileKeys.delete(key)
  await archive.eachFile(fileKeys, (_key, _bytes, share) => report('Checking files', share))
  return { archive, fileKeys }
}

async function addFiles(
  folder: FileFolder,
  { archive, fileKeys }: CheckedBackup,
  report: Report,
): Promise<void> {
  const stored = new Set(await folder.keys())
  await archive.eachFile(fileKeys, async (key, bytes, share) => {
    report('Restoring files', share)
    if (stored.has(key) && !(await isIntact(key, await folder.read(key)))) await folder.remove(key)
    await folder.write(key, bytes)
  })
}

/**
 * All or nothing. Files are added first, beside the present ones, and one transaction then replaces
 * the records. Wherever the app dies, the next sweep removes the files of the side that lost.
 */
export async function restoreBackup(
  { store, files }: OpenWorkspace,
  checked: CheckedBackup,
  report: Report,
): Promise<void> {
  const { archive } = checked
  try {
    await files.withFolder(async (folder) => {
      await addFiles(folder, checked, report)
      await replaceRows(store.db, archive.manifest, (part, share) => {
        report('Restoring records', share)
        return archive.rowsOf(part)
      })
    })
  } finally {
    // What a failed sweep leaves goes at the next launch, and says nothing about the restore.
    await files.sweep().catch(() => undefined)
  }
  const topics = [...recordTypes, 'activityEntry'] as const
  await store.announce(topics.map((type) => ({ type, transactionId: null })))
}
