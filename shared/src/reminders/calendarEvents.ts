import type { DateString } from '../values'
import { byCutoff, type ScheduledDeadline } from './scheduledDeadline'

/** An all-day event. A cutoff is in its title, so that no time zone can move it to another day. */
export interface CalendarEvent {
  title: string
  date: DateString
  location: string
}

/** Null where the date no longer stands. A done deadline keeps its event, as a record of the day. */
export function calendarEventOf(deadline: ScheduledDeadline): CalendarEvent | null {
  const { title, address, dueDate, status, stage } = deadline
  if (dueDate === null || status === 'waived' || stage === 'cancelled') return null
  return { title: `${title}${byCutoff(deadline)} · ${address}`, date: dueDate, location: address }
}
