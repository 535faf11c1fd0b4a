import {
  countOf,
  listInWords,
  recordKinds,
  rowCountOf,
  type BackupManifest,
} from '@deal-workspace/shared'
import type { Database } from '@/database'
import { countRows } from '@/database/backup/readRows'

const countedTypes = ['transaction', 'person', 'document', 'attachment'] as const

function describe(counts: readonly number[]): string {
  return listInWords(
    countedTypes.map((type, place) =>
      countOf(counts[place] ?? 0, recordKinds[type].noun, recordKinds[type].plural),
    ),
  )
}

export function describeBackup(manifest: BackupManifest): string {
  return describe(countedTypes.map((type) => rowCountOf(manifest, type)))
}

/** Null on an install that has not been set up. */
export async function describeStored(db: Database): Promise<string | null> {
  if ((await countRows(db, ['workspace'])) === 0) return null
  return describe(await Promise.all(countedTypes.map((type) => countRows(db, [type]))))
}
