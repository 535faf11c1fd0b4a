import type { RecordType, Tombstone } from '@deal-workspace/shared'
import { listOf, upsertRows } from './rows'
import type { Database } from './schema'

export async function deleteRows(
  trx: Database,
  table: RecordType | 'tombstone',
  rows: readonly { id: string }[],
): Promise<void> {
  if (rows.length === 0) return
  await trx
    .deleteFrom(table)
    .where('id', 'in', listOf(rows.map(({ id }) => id)))
    .execute()
}

export function storeTombstones(
  trx: Database,
  deleted: readonly (Tombstone & { writtenBy: string })[],
): Promise<void> {
  return upsertRows(
    trx,
    'tombstone',
    deleted.map(({ id, type, transactionId, version, dismissed, writtenBy }) => ({
      id,
      type,
      transactionId,
      version,
      dismissed: Number(dismissed),
      writtenBy,
    })),
  )
}

/** A trigger refuses to delete an Activity entry, except during `work`. The caller holds the transaction. */
export async function withTrailUnlocked<Result>(
  trx: Database,
  work: () => Promise<Result>,
): Promise<Result> {
  await trx.updateTable('syncState').set({ isSettling: 1 }).execute()
  const result = await work()
  await trx.updateTable('syncState').set({ isSettling: 0 }).execute()
  return result
}
