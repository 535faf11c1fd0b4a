import {
  managesAllDeals,
  MOST_REMINDERS,
  planReminders,
  remindersOf,
  reminderTarget,
  shiftDate,
  wallClockAt,
  type Instant,
  type Reminder,
} from '@deal-workspace/shared'
import { listDeadlinesToRemind, readTimeZone } from '@/database/queries/scheduledDeadlines'
import { listTeammates } from '@/database/queries/teammates'
import { notifier, type NotifierPermission } from '../notifier'
import { actorIn, type OpenWorkspace } from '../openWorkspace'

const MS_PER_DAY = 86_400_000

/** A busy workspace finds its nearest reminders within days, and never reads the rest. */
const DAYS_AHEAD = [2, 14, 90, 365_000]

async function nearestReminders(
  { key, store, link }: OpenWorkspace,
  now: Instant,
): Promise<Reminder[]> {
  const timeZone = await readTimeZone(store.db)
  if (!timeZone) return []
  // Read afresh: this may run before the rest of the app has heard of a new role.
  const actor = actorIn(link, link ? await listTeammates(store.db) : [], null)
  const assignee = managesAllDeals(actor) ? null : actor.id
  const today = wallClockAt(now, timeZone).date
  let reminders: Reminder[] = []
  for (const days of DAYS_AHEAD) {
    const deadlines = await listDeadlinesToRemind(
      store.db,
      today,
      shiftDate(today, days + 1),
      assignee,
    )
    reminders = remindersOf(key, timeZone, deadlines)
    const horizon = new Date(Date.parse(now) + days * MS_PER_DAY).toISOString()
    const inSight = reminders.filter(({ fireAt }) => fireAt > now && fireAt <= horizon)
    if (inSight.length >= MOST_REMINDERS) break
  }
  return reminders
}

/** A deal copied out of the local workspace rings once, for the later workspace, while both agree. */
function withoutRepeats(reminders: readonly Reminder[]): Reminder[] {
  const keyOf = ({ id, fireAt, title, body }: Reminder): string =>
    JSON.stringify([reminderTarget(id).deadlineId, fireAt, title, body])
  return [...new Map(reminders.map((reminder) => [keyOf(reminder), reminder])).values()]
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
  const { hold, cancel, changed } = planReminders(
    withoutRepeats(reminders.flat()),
    await notifier.pending(),
    now,
  )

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
