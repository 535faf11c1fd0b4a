import type { Deadline, Deal, Stage } from '../records'
import { formatTime, type DateString } from '../values'

/** A deadline, with as much of its deal as its reminder and its calendar event depend on. */
export interface ScheduledDeadline extends Pick<
  Deadline,
  | 'id'
  | 'version'
  | 'transactionId'
  | 'title'
  | 'dueDate'
  | 'cutoffTime'
  | 'status'
  | 'reminderMinutes'
  | 'reminderSetAt'
> {
  address: string
  stage: Stage
  closingDate: DateString | null
}

export function scheduledDeadline(
  deadline: Deadline,
  { property, transaction, terms }: Deal,
): ScheduledDeadline {
  return {
    ...deadline,
    address: property.address,
    stage: transaction.stage,
    closingDate: terms.closingDate,
  }
}

/** " by 5:00 PM", or nothing. */
export function byCutoff({ cutoffTime }: ScheduledDeadline): string {
  return cutoffTime ? ` by ${formatTime(cutoffTime)}` : ''
}
