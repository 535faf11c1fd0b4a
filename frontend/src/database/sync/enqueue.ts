import {
  fileKeysOf,
  MAX_ACTION_CHARACTERS,
  NO_ACTION,
  refuse,
  type ActivityEntry,
  type Applied,
  type Change,
  type PushedAction,
} from '@deal-workspace/shared'
import { sql } from 'kysely'
import { listOf, upsertRows } from '../rows'
import type { Database } from '../schema'

/** The action that last wrote each of these records or its tombstone. */
async function basesOf(db: Database, changes: readonly Change[]): Promise<Map<string, string>> {
  const ids = listOf(changes.map(({ id }) => id))
  const tables = [...new Set(changes.map(({ type }) => type)), 'tombstone']
  const { rows } = await sql<{ id: string; writtenBy: string }>`
    WITH changed AS MATERIALIZED ${ids} ${sql.join(
      tables.map((table) => sql`SELECT id, writtenBy FROM ${sql.table(table)} WHERE id IN changed`),
      sql` UNION ALL `,
    )}`.execute(db)
  return new Map(rows.map(({ id, writtenBy }) => [id, writtenBy]))
}

/** A deal that is copied in again brings entries that the workspace already has. */
async function newEntries(
  db: Database,
  entries: readonly ActivityEntry[],
): Promise<ActivityEntry[]> {
  const imported = entries.filter(({ importedBy }) => importedBy !== null)
  if (imported.length === 0) return [...entries]
  const held = await db
    .selectFrom('activityEntry')
    .select('id')
    .where('id', 'in', listOf(imported.map(({ id }) => id)))
    .execute()
  const heldIds = new Set(held.map(({ id }) => id))
  return entries.filter(({ id }) => !heldIds.has(id))
}

export async function addToQueue(trx: Database, action: PushedAction): Promise<void> {
  const body = JSON.stringify(action)
  await trx.insertInto('queuedAction').values({ id: action.id, size: body.length, body }).execute()
  await upsertRows(
    trx,
    'queuedRecord',
    action.rows.map(({ id, type, transactionId, version }) => ({
      id,
      type,
      transactionId,
      version,
    })),
  )
}

/** Queues an action for the server. Call it before the changes are stored, in their transaction. */
export async function enqueue(
  trx: Database,
  { actionId, changes, entries }: Applied<unknown>,
): Promise<void> {
  const bases = await basesOf(trx, changes)
  const rows = changes.map(({ type, id, transactionId, version, dismissed, after }) => ({
    type,
    id,
    transactionId,
    version,
    dismissed,
    record: after,
    base: bases.get(id) ?? NO_ACTION,
    latestVersion: version,
  }))
  const action = { id: actionId, rows, entries: await newEntries(trx, entries) }
  if (JSON.stringify(action).length > MAX_ACTION_CHARACTERS) {
    refuse('That changes too many records at once for a shared workspace. Nothing was changed.')
  }
  await addToQueue(trx, action)
  const createdIds = changes.filter(({ before }) => !before).map(({ id }) => id)
  if (createdIds.length > 0) {
    await trx
      .updateTable('queuedRecord')
      .set({ isCreated: 1 })
      .where('id', 'in', listOf(createdIds))
      .execute()
  }

  const newFileKeys = changes.flatMap(({ type, before, after }) =>
    fileKeysOf(type, after).filter((key) => !fileKeysOf(type, before).includes(key)),
  )
  await upsertRows(
    trx,
    'awaitedFile',
    newFileKeys.map((fileKey) => ({ fileKey })),
    'fileKey',
  )
}
