import { formatDate, type Instant } from '../values'
import { reminderOutlook } from './outlook'
import { byCutoff, type ScheduledDeadline } from './scheduledDeadline'

/** Android keeps 50 pending reminders and iOS 64. The rest would vanish. */
export const MOST_REMINDERS = 50

/** Android may deliver an inexact alarm this long after its time. */
const LATENESS_MS = 60 * 60_000

export interface Reminder {
  id: string
  fireAt: Instant
  title: string
  body: string
}

export interface ReminderTarget {
  workspaceKey: string
  transactionId: string
  deadlineId: string
}

/** A reminder's id never changes, and is enough to open its deadline. */
function reminderId({ workspaceKey, transactionId, deadlineId }: ReminderTarget): string {
  return [deadlineId, transactionId, workspaceKey].join('/')
}

export function reminderTarget(id: string): ReminderTarget {
  const [deadlineId = '', transactionId = '', ...key] = id.split('/')
  return { deadlineId, transactionId, workspaceKey: key.join('/') }
}

export function remindersOf(
  workspaceKey: string,
  timeZone: string,
  deadlines: readonly ScheduledDeadline[],
): Reminder[] {
  return deadlines.flatMap((deadline) => {
    const { id: deadlineId, transactionId, title, address, dueDate } = deadline
    const { fireAt } = reminderOutlook(deadline, timeZone)
    if (!fireAt || !dueDate) return []
    return {
      id: reminderId({ workspaceKey, transactionId, deadlineId }),
      fireAt,
      title,
      body: `Due ${formatDate(dueDate, 'weekday')}${byCutoff(deadline)} · ${address}`,
    }
  })
}

export interface ReminderPlan {
  /** What the device should hold, nearest first. */
  hold: Reminder[]
  /** Ids to cancel. */
  cancel: string[]
  /** Those of `hold` that the device lacks, or has with another time or wording. */
  changed: Reminder[]
}

const sortKey = ({ fireAt, id }: Reminder): string => fireAt + id
const isSame = (left: Reminder, right: Reminder | undefined): boolean =>
  left.fireAt === right?.fireAt && left.title === right.title && left.body === right.body

/** Compares every workspace's reminders with those that the device reports. */
export function planReminders(
  reminders: readonly Reminder[],
  pending: readonly Reminder[],
  now: Instant,
): ReminderPlan {
  const held = new Map(pending.map((reminder) => [reminder.id, reminder]))
  const lateSince = new Date(Date.parse(now) - LATENESS_MS).toISOString()
  const isOnItsWay = (reminder: Reminder): boolean =>
    reminder.fireAt > lateSince && held.get(reminder.id)?.fireAt === reminder.fireAt

  const hold = reminders
    .filter((reminder) => reminder.fireAt > now || isOnItsWay(reminder))
    .sort((left, right) => (sortKey(left) < sortKey(right) ? -1 : 1))
    .slice(0, MOST_REMINDERS)
  const wanted = new Set(hold.map(({ id }) => id))
  return {
    hold,
    cancel: [...held.keys()].filter((id) => !wanted.has(id)),
    changed: hold.filter((reminder) => !isSame(reminder, held.get(reminder.id))),
  }
}
