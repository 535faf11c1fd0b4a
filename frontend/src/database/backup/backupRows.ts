import type { AnyRecord, BackupRow, BackupTable } from '@deal-workspace/shared'
import { fromRow, toRow, type LooseRow } from '../rows'

/** A backup holds records in their own shape, with nothing of how SQLite stores or searches them. */
export function toBackupRow(table: BackupTable, row: LooseRow): BackupRow {
  if (table === 'activityEntry' || table === 'scanPage') return row
  if (table === 'tombstone') return { ...row, dismissed: row.dismissed === 1 }
  return { ...fromRow(table, row), writtenBy: row.writtenBy }
}

export function toStoredRow(table: BackupTable, row: BackupRow): LooseRow {
  if (table === 'activityEntry' || table === 'scanPage') return row
  if (table === 'tombstone') return { ...row, dismissed: Number(row.dismissed) }
  return { ...toRow(table, row as AnyRecord), writtenBy: row.writtenBy }
}
