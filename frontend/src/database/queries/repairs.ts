import type { DateString, Repair } from '@deal-workspace/shared'
import type { Database } from '../schema'

export interface ScheduledRepair extends Pick<Repair, 'id' | 'transactionId' | 'title' | 'status'> {
  scheduledDate: DateString
  address: string
}

const MOST_LISTED = 500

/** The unfinished repairs that have a date, in deals that are not cancelled, soonest first. */
export function listScheduledRepairs(db: Database): Promise<ScheduledRepair[]> {
  return db
    .selectFrom('repair')
    .innerJoin('dealCard', 'dealCard.transactionId', 'repair.transactionId')
    .select(['id', 'repair.transactionId', 'title', 'status', 'scheduledDate', 'address'])
    .where('status', 'in', ['scheduled', 'in_progress'])
    .where('scheduledDate', 'is not', null)
    .where('stage', '!=', 'cancelled')
    .$narrowType<{ scheduledDate: DateString }>()
    .orderBy('scheduledDate')
    .limit(MOST_LISTED)
    .execute()
}
