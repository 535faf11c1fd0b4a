import type { Deadline, Deal, Stage } from '../records'
import type { DateString, WallClock } from '../values'

export type DatedDeadline = Deadline & { dueDate: DateString }
export type Due = Pick<DatedDeadline, 'dueDate' | 'cutoffTime'>

/** Whether a date still matters: never in a cancelled deal, and in a closed one only after closing. */
export function stillMatters(
  date: DateString,
  stage: Stage,
  closingDate: DateString | null,
): boolean {
  if (stage === 'closed') return closingDate !== null && date > closingDate
  return stage !== 'cancelled'
}

/** Sorts as text. A deadline with no cutoff lasts to the end of its day. */
export const dueMoment = ({ dueDate, cutoffTime }: Due): string =>
  `${dueDate} ${cutoffTime ?? '24:00'}`

export function compareDue(left: Due, right: Due): number {
  const [first, second] = [dueMoment(left), dueMoment(right)]
  return first < second ? -1 : Number(first > second)
}

export function hasPassed(due: Due, now: WallClock): boolean {
  return dueMoment(due) < `${now.date} ${now.time}`
}

/** The open deadlines that still matter, soonest first. */
export function liveDeadlines({
  deadlines,
  transaction,
  terms,
}: Pick<Deal, 'deadlines' | 'transaction' | 'terms'>): DatedDeadline[] {
  return deadlines
    .filter(
      (deadline): deadline is DatedDeadline =>
        deadline.status === 'open' && deadline.dueDate !== null,
    )
    .filter(({ dueDate }) => stillMatters(dueDate, transaction.stage, terms.closingDate))
    .sort(compareDue)
}
