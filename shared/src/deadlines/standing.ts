import type { Deadline, Deal } from '../records'
import { daysBetween, formatDate, formatTime, type WallClock } from '../values'
import { compareDue, hasPassed, stillMatters, type Due } from './live'

/** A deadline's stored status, with what today and the deal's stage make of an open one. */
export type Standing = 'missed' | 'upcoming' | 'undated' | 'lapsed' | 'done' | 'waived'

export function standingOf(
  { status, dueDate, cutoffTime }: Deadline,
  { transaction, terms }: Pick<Deal, 'transaction' | 'terms'>,
  now: WallClock,
): Standing {
  if (status !== 'open') return status
  if (dueDate === null) return 'undated'
  if (!stillMatters(dueDate, transaction.stage, terms.closingDate)) return 'lapsed'
  return hasPassed({ dueDate, cutoffTime }, now) ? 'missed' : 'upcoming'
}

/** Soonest first, and those with no date last. */
export function inDueOrder(deadlines: readonly Deadline[]): Deadline[] {
  const dueOf = ({ dueDate, cutoffTime }: Deadline): Due => ({
    dueDate: dueDate ?? '9999',
    cutoffTime,
  })
  return [...deadlines].sort((left, right) => compareDue(dueOf(left), dueOf(right)))
}

export function wordDue({ dueDate, cutoffTime }: Pick<Deadline, keyof Due>): string {
  if (dueDate === null) return 'No date yet'
  const day = formatDate(dueDate, 'full')
  return cutoffTime ? `${day} by ${formatTime(cutoffTime)}` : day
}

export const dueSpanLabels = { missed: 'Missed', today: 'Today', week: 'This week', later: 'Later' }
export type DueSpan = keyof typeof dueSpanLabels

/** "This week" is the next seven days, so that a Friday's list still shows Monday. */
export function dueSpanOf(due: Due, now: WallClock): DueSpan {
  if (hasPassed(due, now)) return 'missed'
  const daysLeft = daysBetween(now.date, due.dueDate)
  if (daysLeft === 0) return 'today'
  return daysLeft <= 7 ? 'week' : 'later'
}
