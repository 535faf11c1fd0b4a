import { sql } from 'kysely'
import type { Database } from '../schema'

/**
 * Queued actions, unfinished scans, and refused changes that the user has yet to see. A restored
 * server that may lack records counts as one.
 */
export async function countUnsentWork(db: Database): Promise<number> {
  const { rows } = await sql<{ count: number }>`
    SELECT (SELECT count(*) FROM queuedAction)
      + (SELECT count(DISTINCT transactionId) FROM scanPage)
      + (SELECT count(*) FROM lostChange)
      + (SELECT count(*) FROM syncState WHERE phase = 'comparing') AS count`.execute(db)
  return rows[0]?.count ?? 0
}
