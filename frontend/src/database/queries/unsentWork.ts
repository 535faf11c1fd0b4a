import { sql } from 'kysely'
import type { Database } from '../schema'

/** Queued actions, files that the server awaits, and unfinished scans. */
export async function countUnsentWork(db: Database): Promise<number> {
  const { rows } = await sql<{ count: number }>`
    SELECT (SELECT count(*) FROM queuedAction) + (SELECT count(*) FROM awaitedFile)
      + (SELECT count(DISTINCT transactionId) FROM scanPage) AS count`.execute(db)
  return rows[0]?.count ?? 0
}
