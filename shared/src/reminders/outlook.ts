import { stillMatters } from '../deadlines'
import { MINUTES_PER_DAY } from '../records'
import { shiftDate, wallClockAt, type DateString, type Instant } from '../values'
import type { ScheduledDeadline } from './scheduledDeadline'

const MS_PER_MINUTE = 60_000

/** Zone lookups are slow on a phone, and many deadlines share a day. */
const mornings = new Map<string, number>()

/** 09:00 on a date in a zone, in epoch milliseconds. */
function morningOf(date: DateString, timeZone: string): number {
  const key = `${date} ${timeZone}`
  const known = mornings.get(key)
  if (known !== undefined) return known

  const asIfUtc = Date.parse(`${date}T09:00:00Z`)
  const corrected = (guess: number): number => {
    const shown = wallClockAt(new Date(guess).toISOString(), timeZone)
    return guess + asIfUtc - Date.parse(`${shown.date}T${shown.time}:00Z`)
  }
  // The first guess can fall on the other side of a clock change.
  const morning = corrected(corrected(asIfUtc))
  mornings.set(key, morning)
  return morning
}

function momentBefore(dueDate: DateString, minutes: number, timeZone: string): number {
  return minutes % MINUTES_PER_DAY === 0
    ? morningOf(shiftDate(dueDate, -minutes / MINUTES_PER_DAY), timeZone)
    : morningOf(dueDate, timeZone) - minutes * MS_PER_MINUTE
}

/** Why a deadline never rings. */
export type Silence = 'done' | 'waived' | 'cancelled' | 'closed' | 'undated' | 'off' | 'tooLate'

export type ReminderOutlook =
  { fireAt: Instant; silence?: undefined } | { fireAt?: undefined; silence: Silence }

/** When a deadline rings, or why it does not. It takes no clock, so a reminder rings only once. */
export function reminderOutlook(deadline: ScheduledDeadline, timeZone: string): ReminderOutlook {
  const { status, stage, dueDate, reminderMinutes } = deadline
  if (status !== 'open') return { silence: status }
  if (dueDate === null) return { silence: 'undated' }
  if (!stillMatters(dueDate, stage, deadline.closingDate))
    return { silence: stage === 'closed' ? 'closed' : 'cancelled' }
  if (reminderMinutes === null) return { silence: 'off' }

  const setAt = Date.parse(deadline.reminderSetAt)
  const chosen = momentBefore(dueDate, reminderMinutes, timeZone)
  const moment = chosen > setAt ? chosen : morningOf(dueDate, timeZone)
  return moment > setAt ? { fireAt: new Date(moment).toISOString() } : { silence: 'tooLate' }
}
