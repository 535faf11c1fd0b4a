import { recordKinds, recordTypes, type FeedItem, type RecordType } from '@deal-workspace/shared'
import { sql, type RawBuilder } from 'kysely'
import { withTrailUnlocked } from '../deletions'
import { refreshDealCards, type ChangedRecord } from '../refreshDealCards'
import type { Database } from '../schema'
import { syncTouch, type Touch } from '../touches'
import { applyItems } from './applyItems'
import { forEachStaged } from './incoming'
import { noteOverwritten, noteRefusedActions } from './lostChanges'
import { updateSyncState, type SyncState } from './state'

/** What a pull changed, told once per deal and type so that a long pull stays small in memory. */
class Changed {
  readonly touches = new Map<string, Touch>()
  readonly records = new Map<string, ChangedRecord>()

  addRecord({ type, id, transactionId }: ChangedRecord, isGone: boolean): void {
    const key = `${type}/${transactionId}`
    const releasesFile =
      this.touches.get(key)?.releasesFile ||
      (recordKinds[type].fileFields !== undefined && (isGone || type === 'workspace'))
    this.touches.set(key, { type, transactionId, releasesFile })
    this.records.set(transactionId ? key : id, { type, id, transactionId })
  }

  add(item: FeedItem): void {
    if (item.type === 'file') return
    if (item.type !== 'activityEntry' && item.type !== 'member')
      return this.addRecord(item, !item.record)
    const transactionId = item.type === 'member' ? null : item.record.transactionId
    this.touches.set(`${item.type}/${transactionId}`, { type: item.type, transactionId })
  }
}

/**
 * Takes back what the device created, or with `everything` all that it holds. Records are only marked,
 * by a negative `rowid`, because deleting a deal that is about to return would lose its unfinished scan.
 * One that was only edited stays, to be overwritten by the server's copy.
 */
async function takeBack(
  trx: Database,
  everything: boolean,
  changed: Changed,
): Promise<RecordType[]> {
  const queued = await trx.selectFrom('queuedRecord').selectAll().execute()
  for (const record of queued) changed.addRecord(record, false)
  const createdTypes = new Set(queued.filter(({ isCreated }) => isCreated).map(({ type }) => type))
  const types = everything ? [...recordTypes] : [...createdTypes]
  const among = (ids: string): RawBuilder<unknown> =>
    sql.raw(everything ? 'true' : `id IN (${ids})`)
  const isCreated = among('SELECT id FROM queuedRecord WHERE isCreated')
  const isQueuedEntry = among(
    `SELECT value ->> 'id' FROM queuedAction, json_each(body, '$.entries')`,
  )

  for (const type of types)
    await sql`UPDATE ${sql.table(type)} SET rowid = -rowid WHERE ${isCreated}`.execute(trx)
  await sql`DELETE FROM tombstone WHERE ${among('SELECT id FROM queuedRecord')}`.execute(trx)
  await sql`DELETE FROM activityEntry WHERE ${isQueuedEntry}`.execute(trx)
  if (everything) {
    await trx.deleteFrom('member').execute()
    await trx.deleteFrom('dealCard').execute()
  }
  return types
}

/**
 * Makes the device's records the server's. Every queued action has its answer, and the pull that
 * ends with `lastPage` came after them, so it holds each accepted row; refused ones came with theirs.
 */
export async function settle(
  trx: Database,
  lastPage: readonly FeedItem[],
  { phase }: SyncState,
  userId: string,
): Promise<Touch[]> {
  const changed = new Changed()
  const apply = async (items: readonly FeedItem[]): Promise<void> => {
    await applyItems(trx, items)
    for (const item of items) changed.add(item)
    // A pull from the beginning brings every old conflict again.
    if (phase === 'following') await noteOverwritten(trx, items, userId)
  }

  await noteRefusedActions(trx, userId)
  const markedTypes = await withTrailUnlocked(trx, () =>
    takeBack(trx, phase === 'offering', changed),
  )
  await forEachStaged(trx, apply)
  await apply(lastPage)
  for (const type of markedTypes)
    await sql`DELETE FROM ${sql.table(type)} WHERE rowid < 0`.execute(trx)

  await refreshDealCards(trx, [...changed.records.values()])
  for (const table of ['queuedAction', 'queuedRecord', 'incomingPage'] as const)
    await trx.deleteFrom(table).execute()
  await updateSyncState(trx, { phase: 'following' })

  const everyType = phase === 'offering' ? recordTypes : []
  return [
    syncTouch,
    ...changed.touches.values(),
    ...everyType.map((type) => ({ type, transactionId: null })),
  ]
}
