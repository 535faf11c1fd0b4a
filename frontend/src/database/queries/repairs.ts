import type { DateString, Repair } from '@deal-workspace/shared'
import type { Database } from '../schema'

export interface ScheduledRepair extends Pick<Repair, 'id' | 'transactionId' | 'title' | 'status'> {
  scheduledDate: DateString
  address: string
  assignedUserId: string | null
}

const MOST_LISTED = 500

/** The unfinished repairs that have a date, soonest first. The filter is `stillMatters` in SQL. */
export function listScheduledRepairs(db: Database): Promise<ScheduledRepair[]> {
  return db
    .selectFrom('repair')
    .innerJoin('dealCard', 'dealCard.transactionId', 'repair.transactionId')
    .innerJoin('terms', 'terms.transactionId', 'repair.transactionId')
    .select(['repair.id', 'repair.transactionId', 'title', 'status', 'scheduledDate'])
    .select(['address', 'assignedUserId'])
    .where('status', 'in', ['scheduled', 'in_progress'])
    .where('scheduledDate', 'is not', null)
    .where('stage', '!=', 'cancelled')
    .where(({ eb, or, ref }) =>
      or([eb('stage', '!=', 'closed'), eb('scheduledDate', '>', ref('closingDate'))]),
    )
    .$narrowType<{ scheduledDate: DateString }>()
    .orderBy('scheduledDate')
    .limit(MOST_LISTED)
    .execute()
}
