import {
  isOfferNote,
  NO_ACTION,
  offersFor,
  recordTypes,
  type ActionContext,
  type ActivityEntry,
  type FeedItem,
  type RecordType,
  type Transaction,
  type UnknownRow,
} from '@deal-workspace/shared'
import { sql } from 'kysely'
import { fromRow, upsertRows, type LooseRow } from '../rows'
import type { Database } from '../schema'
import { addToQueue } from './enqueue'
import { forEachStaged } from './incoming'
import { updateSyncState } from './state'

interface Compared extends LooseRow {
  id: string
  version: number
  writtenBy: string
  serverVersion: number | null
  serverWrittenBy: string | null
  hasSeenServers: number
}

/** Indexes a page of the server's items in tables that last for this transaction. */
async function indexServerItems(trx: Database, items: readonly FeedItem[]): Promise<void> {
  const records = items.filter((item) => 'writtenBy' in item)
  const entries = items.filter((item) => item.type === 'activityEntry')
  await upsertRows(
    trx,
    'serverRecord',
    records.map(({ id, version, writtenBy, type, record }) => ({
      id,
      version,
      writtenBy,
      propertyId:
        type === 'transaction' ? ((record as Transaction | null)?.propertyId ?? null) : null,
    })),
  )
  await upsertRows(
    trx,
    'serverEntry',
    entries.map(({ id, record }) => ({
      id,
      actionId: record.actionId,
      changedId: record.action === 'overwritten' || isOfferNote(record) ? null : record.targetId,
    })),
  )
}

/**
 * Rows that the server lacks, holds an older copy of, or changed without having seen this one.
 * Its copy may be a teammate's offer, which is known here only by the changes that it sums up.
 */
async function unknownRows(trx: Database, table: RecordType | 'tombstone'): Promise<UnknownRow[]> {
  const { rows } = await sql<Compared>`
    SELECT mine.*, server.version AS serverVersion, server.writtenBy AS serverWrittenBy,
      server.writtenBy IN (SELECT actionId FROM activityEntry) OR server.id NOT IN (
        SELECT changedId FROM serverEntry
        WHERE changedId IS NOT NULL AND id NOT IN (SELECT id FROM activityEntry)
      ) AS hasSeenServers
    FROM ${sql.table(table)} AS mine LEFT JOIN serverRecord AS server USING (id)
    WHERE server.id IS NULL OR (mine.writtenBy NOT IN (server.writtenBy, ${NO_ACTION}) AND (
      mine.version > server.version OR mine.writtenBy NOT IN (SELECT actionId FROM serverEntry)
    ))
    ORDER BY mine.rowid`.execute(trx)

  return rows.map((row) => ({
    type: table === 'tombstone' ? (row.type as RecordType) : table,
    id: row.id,
    transactionId: table === 'transaction' ? row.id : ((row.transactionId as string) ?? null),
    version: row.version,
    latestVersion: row.version,
    dismissed: row.dismissed === 1,
    record: table === 'tombstone' ? null : fromRow(table, row),
    base: (row.hasSeenServers && row.serverWrittenBy) || NO_ACTION,
    isNewer: !!row.hasSeenServers || row.version > (row.serverVersion ?? 0),
  }))
}

async function propertyOfEachDeal(trx: Database): Promise<Map<string, string>> {
  const { rows } = await sql<{ id: string; propertyId: string }>`
    SELECT id, propertyId FROM serverRecord WHERE propertyId IS NOT NULL
    UNION ALL SELECT id, propertyId FROM "transaction"`.execute(trx)
  return new Map(rows.map(({ id, propertyId }) => [id, propertyId]))
}

/**
 * Compares the device with all that a restored server holds, which is staged, and queues what the
 * server lacks. That takes the place of the old queue, whose changes are among the device's rows.
 */
export async function offerMissing(trx: Database, context: ActionContext): Promise<void> {
  await sql`CREATE TABLE serverRecord (id PRIMARY KEY, version, writtenBy, propertyId)`.execute(trx)
  await sql`CREATE TABLE serverEntry (id PRIMARY KEY, actionId, changedId)`.execute(trx)
  await forEachStaged(trx, (items) => indexServerItems(trx, items))

  const rows: UnknownRow[][] = []
  for (const table of [...recordTypes, 'tombstone'] as const)
    rows.push(await unknownRows(trx, table))
  const { rows: entries } = await sql<ActivityEntry>`
    SELECT * FROM activityEntry WHERE id NOT IN (SELECT id FROM serverEntry) ORDER BY rowid
  `.execute(trx)
  const unconfirmed = await trx
    .selectFrom('queuedAction')
    .select('id')
    .where('status', 'is not', 200)
    .execute()
  const unknown = {
    rows: rows.flat(),
    entries,
    unconfirmedIds: new Set(unconfirmed.map(({ id }) => id)),
    propertyOfDeal: await propertyOfEachDeal(trx),
  }
  const offers = offersFor(unknown, context)

  await trx.deleteFrom('queuedAction').execute()
  await trx.deleteFrom('queuedRecord').execute()
  for (const action of offers) await addToQueue(trx, action)
  await sql`DROP TABLE serverRecord`.execute(trx)
  await sql`DROP TABLE serverEntry`.execute(trx)
  await updateSyncState(trx, { phase: 'offering' })
}
