import { MINUTES_PER_DAY, type DateString, type ScheduledDeadline } from '@deal-workspace/shared'
import { sql, type SelectQueryBuilder } from 'kysely'
import { listOf } from '../rows'
import type { Database, Tables } from '../schema'

type Joined = 'deadline' | 'transaction' | 'property' | 'terms'

function scheduledDeadlines(db: Database): SelectQueryBuilder<Tables, Joined, ScheduledDeadline> {
  return db
    .selectFrom('deadline')
    .innerJoin('transaction', 'transaction.id', 'deadline.transactionId')
    .innerJoin('property', 'property.id', 'transaction.propertyId')
    .innerJoin('terms', 'terms.transactionId', 'transaction.id')
    .select([
      'deadline.id',
      'deadline.version',
      'deadline.transactionId',
      'deadline.title',
      'deadline.dueDate',
      'deadline.cutoffTime',
      'deadline.status',
      'deadline.reminderMinutes',
      'deadline.reminderSetAt',
      'property.address',
      'transaction.stage',
      'terms.closingDate',
    ])
}

/** Open deadlines that are due from `from` on, and whose offset reaches back to `until` or earlier. */
export function listDeadlinesToRemind(
  db: Database,
  from: DateString,
  until: DateString,
  /** Null takes every deal. */
  assignedUserId: string | null,
): Promise<ScheduledDeadline[]> {
  return scheduledDeadlines(db)
    .$if(assignedUserId !== null, (query) =>
      query.where('transaction.assignedUserId', '=', assignedUserId),
    )
    .where('deadline.status', '=', 'open')
    .where('deadline.dueDate', '>=', from)
    .where(
      sql<boolean>`(julianday(deadline.dueDate) - julianday(${until})) * ${MINUTES_PER_DAY} <= deadline.reminderMinutes`,
    )
    .execute()
}

export function findScheduledDeadlines(
  db: Database,
  ids: readonly string[],
): Promise<ScheduledDeadline[]> {
  return scheduledDeadlines(db).where('deadline.id', 'in', listOf(ids)).execute()
}

export async function readTimeZone(db: Database): Promise<string | undefined> {
  return (await db.selectFrom('workspace').select('timeZone').executeTakeFirst())?.timeZone
}
