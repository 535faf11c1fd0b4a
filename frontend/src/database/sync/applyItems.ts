import {
  recordTypes,
  type FeedItem,
  type RecordItem,
  type RecordType,
} from '@deal-workspace/shared'
import { deleteRows, storeTombstones } from '../deletions'
import { listOf, toRow, upsertRows } from '../rows'
import type { Database } from '../schema'

type ItemsByType = { [Item in FeedItem as Item['type']]?: Item[] }

/** A row's `rowid` is its place in the server's order of creation, so that lists agree everywhere. */
async function applyRecords(trx: Database, type: RecordType, items: RecordItem[]): Promise<void> {
  const gone = items.filter(({ record }) => !record)
  await deleteRows(trx, type, gone)
  await deleteRows(
    trx,
    'tombstone',
    items.filter(({ record, version }) => record && version > 1),
  )
  await upsertRows(
    trx,
    type,
    items.flatMap(({ record, writtenBy, born }) =>
      record ? Object.assign(toRow(type, record), { writtenBy, rowid: born }) : [],
    ),
  )
  await storeTombstones(trx, gone)
}

/** Stores one page of the server's items as they are. */
export async function applyItems(trx: Database, items: readonly FeedItem[]): Promise<void> {
  const byType: ItemsByType = {}
  for (const item of items) ((byType[item.type] ??= []) as FeedItem[]).push(item)
  const { activityEntry: entries = [], member: members = [], file: files = [] } = byType

  for (const type of recordTypes) await applyRecords(trx, type, byType[type] ?? [])
  await upsertRows(
    trx,
    'activityEntry',
    entries.map(({ record, born }) => ({ ...record, rowid: born })),
  )
  await upsertRows(
    trx,
    'member',
    members.map(({ record }) => record),
  )

  const awaited = files.filter(({ isAwaited }) => isAwaited).map(({ id }) => ({ fileKey: id }))
  const arrived = files.filter(({ isAwaited }) => !isAwaited).map(({ id }) => id)
  await upsertRows(trx, 'awaitedFile', awaited, 'fileKey')
  if (arrived.length > 0)
    await trx.deleteFrom('awaitedFile').where('fileKey', 'in', listOf(arrived)).execute()
}
