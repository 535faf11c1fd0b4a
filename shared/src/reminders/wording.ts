import { formatDate, formatTime, wallClockAt, type Instant } from '../values'
import { reminderOutlook, type Silence } from './outlook'
import type { ScheduledDeadline } from './scheduledDeadline'

const silences: Record<Silence, string> = {
  done: 'No reminder: done',
  waived: 'No reminder: waived',
  cancelled: 'No reminder: the deal is cancelled',
  closed: 'No reminder: the deal has closed',
  undated: 'No reminder until it has a date',
  off: 'No reminder set',
  tooLate: 'No reminder: its time had already passed',
}

export interface ReminderConditions {
  timeZone: string
  now: Instant
  isAllowed: boolean
  /** Where the device is full, the time of its last reminder. */
  fullUntil: Instant | null
}

export interface ReminderWording {
  text: string
  /** `blocked` would ring if the device let it. */
  state: 'coming' | 'silent'
}

/** When a deadline will remind, or why it will not. */
export function describeReminder(
  deadline: ScheduledDeadline,
  { timeZone, now, isAllowed, fullUntil }: ReminderConditions,
): ReminderWording {
  const { fireAt, silence } = reminderOutlook(deadline, timeZone)
  if (silence) return { state: 'silent', text: silences[silence] }

  const { date, time } = wallClockAt(fireAt, timeZone)
  const when = `${formatDate(date, 'weekday')}, ${formatTime(time)}`
  if (fireAt <= now) return { state: 'silent', text: `Reminder was due ${when}` }
  if (!isAllowed) return { state: 'silent', text: 'Notifications are off' }
  const isWaiting = fullUntil !== null && fireAt > fullUntil
  return {
    state: 'coming',
    text: `Reminds ${when}${isWaiting ? ', if you open the app nearer the day' : ''}`,
  }
}
