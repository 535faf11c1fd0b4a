import { recordTypes, type Applied } from '@deal-workspace/shared'
import { deleteRows, storeTombstones } from './deletions'
import { refreshDealCards } from './refreshDealCards'
import { toRow, upsertRows } from './rows'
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
    await deleteRows(
      trx,
      type,
      ofType.filter(({ after }) => !after),
    )
  }

  const revived = changes.filter(({ before, after, version }) => !before && after && version > 1)
  await deleteRows(trx, 'tombstone', revived)
  await storeTombstones(
    trx,
    changes.flatMap((change) => (change.after ? [] : { ...change, writtenBy })),
  )
  await upsertRows(trx, 'activityEntry', entries)
  await refreshDealCards(trx, changes)
}
