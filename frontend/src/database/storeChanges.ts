import { recordTypes, type Applied } from '@deal-workspace/shared'
import { refreshDealCards } from './refreshDealCards'
import { listOf, toRow, upsertRows } from './rows'
import type { Database } from './schema'

/** Writes an action's rows, tombstones and Activity entries. The caller holds the transaction. */
export async function storeChanges(
  trx: Database,
  { changes, entries, actionId: writtenBy }: Omit<Applied<unknown>, 'ok' | 'result'>,
): Promise<void> {
  for (const type of recordTypes) {
    const ofType = changes.filter((change) => change.type === type)
    await upsertRows(
      trx,
      type,
      ofType.flatMap(({ after }) => (after ? { ...toRow(type, after), writtenBy } : [])),
    )
    const deletedIds = ofType.filter(({ after }) => !after).map(({ id }) => id)
    if (deletedIds.length > 0)
      await trx.deleteFrom(type).where('id', 'in', listOf(deletedIds)).execute()
  }

  const revivedIds = changes
    .filter(({ before, after, version }) => !before && after && version > 1)
    .map(({ id }) => id)
  if (revivedIds.length > 0)
    await trx.deleteFrom('tombstone').where('id', 'in', listOf(revivedIds)).execute()
  await upsertRows(
    trx,
    'tombstone',
    changes
      .filter(({ after }) => !after)
      .map(({ id, type, transactionId, version, dismissed }) => ({
        id,
        type,
        transactionId,
        version,
        dismissed: Number(dismissed),
        writtenBy,
      })),
  )
  await upsertRows(trx, 'activityEntry', entries)
  await refreshDealCards(trx, changes)
}
