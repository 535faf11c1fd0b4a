import {
  MOST_REMINDERS,
  planReminders,
  remindersOf,
  shiftDate,
  wallClockAt,
  type Instant,
  type Reminder,
} from '@deal-workspace/shared'
import { listDeadlinesToRemind, readTimeZone } from '@/database/queries/scheduledDeadlines'
import { notifier, type NotifierPermission } from '../notifier'
import type { OpenWorkspace } from '../openWorkspace'

const MS_PER_DAY = 86_400_000

/** A busy workspace finds its nearest reminders within days, and never reads the rest. */
const DAYS_AHEAD = [2, 14, 90, 365_000]

async function nearestReminders({ key, store }: OpenWorkspace, now: Instant): Promise<Reminder[]> {
  const timeZone = await readTimeZone(store.db)
  if (!timeZone) return []
  const today = wallClockAt(now, timeZone).date
  let reminders: Reminder[] = []
  for (const days of DAYS_AHEAD) {
    const deadlines = await listDeadlinesToRemind(store.db, today, shiftDate(today, days + 1))
    reminders = remindersOf(key, timeZone, deadlines)
    const horizon = new Date(Date.parse(now) + days * MS_PER_DAY).toISOString()
    const inSight = reminders.filter(({ fireAt }) => fireAt > now && fireAt <= horizon)
    if (inSight.length >= MOST_REMINDERS) break
  }
  return reminders
}

export interface ReminderState {
  permission: NotifierPermission
  hasReminders: boolean
  /** Where the device is full, the time of its last reminder. Later ones wait for room. */
  fullUntil: Instant | null
}

/**
 * Makes the device hold the nearest reminders of all the workspaces, and no others. `renew` sets
 * unchanged ones again too: Android drops alarms that it still lists, and a new zone moves iOS's.
 */
export async function reconcileReminders(
  workspaces: readonly OpenWorkspace[],
  { renew }: { renew: boolean },
): Promise<ReminderState> {
  const permission = await notifier.permission()
  const now = new Date().toISOString()
  const reminders = await Promise.all(workspaces.map((open) => nearestReminders(open, now)))
  const { hold, cancel, changed } = planReminders(reminders.flat(), await notifier.pending(), now)

  for (const id of cancel) await notifier.cancel(id)
  if (permission === 'granted') {
    for (const { id, fireAt, title, body } of renew ? hold : changed)
      await notifier.schedule(id, fireAt, title, body)
  } else {
    // Otherwise the old time would ring once notifications are allowed again.
    for (const { id } of changed) await notifier.cancel(id)
  }
  return {
    permission,
    hasReminders: hold.length > 0,
    fullUntil: hold[MOST_REMINDERS - 1]?.fireAt ?? null,
  }
}
