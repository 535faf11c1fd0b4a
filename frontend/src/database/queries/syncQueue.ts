import type { ActivityEntry } from '@deal-workspace/shared'
import { sql } from 'kysely'
import type { Database, Tables } from '../schema'

export type LostChange = Omit<Tables['lostChange'], 'entries'> & { entries: ActivityEntry[] }

/** The ids of the queued actions, of the records that they changed, and of those records' deals. */
export async function pendingIds(db: Database): Promise<Set<string>> {
  const { rows } = await sql<{ ids: string }>`
    SELECT json_group_array(id) AS ids FROM (
      SELECT id FROM queuedAction
      UNION SELECT id FROM queuedRecord
      UNION SELECT transactionId FROM queuedRecord WHERE transactionId IS NOT NULL
      UNION SELECT id FROM "transaction" WHERE propertyId IN (SELECT id FROM queuedRecord)
    )`.execute(db)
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
