import type { ActivityEntry } from '@deal-workspace/shared'
import { sql } from 'kysely'
import type { Database, Tables } from '../schema'

export type LostChange = Omit<Tables['lostChange'], 'entries'> & { entries: ActivityEntry[] }

/** Records with no row of their own on screen, and the field that names the row they show in. */
const shownIn = [
  ['bid', 'bidRequestId'],
  ['signatureStep', 'documentId'],
  ['attachment', 'findingId'],
  ['attachment', 'repairId'],
  ['attachment', 'checklistItemId'],
] as const

/** The ids of the queued actions, of the records that they changed, and of what those belong to. */
export async function pendingIds(db: Database): Promise<Set<string>> {
  const queued = sql`(SELECT id FROM queuedRecord)`
  const owners = shownIn.map(
    ([table, field]) =>
      sql`UNION SELECT ${sql.ref(field)} FROM ${sql.table(table)} WHERE id IN ${queued}`,
  )
  const { rows } = await sql<{ ids: string }>`
    SELECT json_group_array(id) AS ids FROM (
      SELECT id FROM queuedAction
      UNION SELECT id FROM queuedRecord
      UNION SELECT transactionId FROM queuedRecord
      UNION SELECT id FROM "transaction" WHERE propertyId IN ${queued}
      ${sql.join(owners, sql` `)}
    ) WHERE id IS NOT NULL`.execute(db)
  return new Set(JSON.parse(rows[0]?.ids ?? '[]') as string[])
}

export async function awaitedFileKeys(db: Database): Promise<string[]> {
  const rows = await db
    .selectFrom('awaitedFile')
    .select('fileKey')
    .orderBy(sql`rowid`)
    .execute()
  return rows.map(({ fileKey }) => fileKey)
}

export async function stopAwaitingFile(db: Database, fileKey: string): Promise<void> {
  await db.deleteFrom('awaitedFile').where('fileKey', '=', fileKey).execute()
}

export async function countLostChanges(db: Database): Promise<{ all: number; forbidden: number }> {
  return db
    .selectFrom('lostChange')
    .select(({ fn }) => [
      fn.countAll<number>().as('all'),
      fn.countAll<number>().filterWhere('status', '=', 403).as('forbidden'),
    ])
    .executeTakeFirstOrThrow()
}

/** Oldest first. */
export async function listLostChanges(db: Database, limit: number): Promise<LostChange[]> {
  const rows = await db
    .selectFrom('lostChange')
    .selectAll()
    .orderBy(sql`rowid`)
    .limit(limit)
    .execute()
  return rows.map((row) => ({ ...row, entries: JSON.parse(row.entries) as ActivityEntry[] }))
}

export async function dismissLostChanges(db: Database, ids: readonly string[]): Promise<void> {
  await db.deleteFrom('lostChange').where('id', 'in', ids).execute()
}
