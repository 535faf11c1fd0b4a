import type { DatedDeadline } from '@deal-workspace/shared'
import { sql } from 'kysely'
import type { Database } from '../schema'

export interface DueDeadline extends Pick<
  DatedDeadline,
  'id' | 'transactionId' | 'title' | 'dueDate' | 'cutoffTime'
> {
  address: string
  assignedUserId: string | null
}

/**
 * The open deadlines that still matter, across all deals, soonest first. A deal's card holds its
 * first such date, so the soonest `limit` are all in the `limit` most urgent deals, and closed
 * deals cost nothing.
 */
export async function listDueDeadlines(db: Database, limit: number): Promise<DueDeadline[]> {
  const { rows } = await sql<DueDeadline>`
    SELECT deadline.id, deadline.transactionId, title, dueDate, cutoffTime, address, assignedUserId
    FROM (
      SELECT transactionId, address, assignedUserId, nextDueDate FROM dealCard
      WHERE urgency < '1' ORDER BY urgency LIMIT ${limit}
    ) AS card
    CROSS JOIN deadline INDEXED BY deadline_transactionId USING (transactionId)
    WHERE status = 'open' AND dueDate >= nextDueDate
    ORDER BY dueDate, coalesce(cutoffTime, '24:00'), address, title
    LIMIT ${limit}
  `.execute(db)
  return rows
}
