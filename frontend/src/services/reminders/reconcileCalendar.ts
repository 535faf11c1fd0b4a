import { calendarEventOf, type CalendarEvent } from '@deal-workspace/shared'
import type { CalendarLink, Database } from '@/database'
import { listCalendarLinks, removeCalendarLink, storeCalendarLink } from '@/database/calendarLinks'
import { findScheduledDeadlines } from '@/database/queries/scheduledDeadlines'
import { calendar as calendarPort, type DeviceCalendar } from '../calendar'

/** Marks deadlines as wanted in the calendar. The next reconciling makes or restores their events. */
export async function linkToCalendar(db: Database, deadlineIds: readonly string[]): Promise<void> {
  const eventIds = new Map(
    (await listCalendarLinks(db)).map(({ deadlineId, eventId }) => [deadlineId, eventId]),
  )
  for (const deadlineId of deadlineIds) {
    const eventId = eventIds.get(deadlineId) ?? null
    await storeCalendarLink(db, { deadlineId, eventId, content: null })
  }
}

interface StaleLink {
  link: CalendarLink
  event: CalendarEvent | null
  isDeleted: boolean
}

async function staleLinks(db: Database): Promise<StaleLink[]> {
  const links = await listCalendarLinks(db)
  const ids = links.map(({ deadlineId }) => deadlineId)
  const events = new Map(
    (await findScheduledDeadlines(db, ids)).map((found) => [found.id, calendarEventOf(found)]),
  )
  return links
    .map((link) => ({
      link,
      event: events.get(link.deadlineId) ?? null,
      isDeleted: !events.has(link.deadlineId),
    }))
    .filter(({ link, event, isDeleted }) =>
      event ? link.content !== JSON.stringify(event) : isDeleted || link.eventId !== null,
    )
}

async function mend(
  calendar: DeviceCalendar,
  db: Database,
  { link: { deadlineId, eventId }, event, isDeleted }: StaleLink,
): Promise<void> {
  if (event) {
    const savedId = await calendar.save(eventId, event)
    return storeCalendarLink(db, { deadlineId, eventId: savedId, content: JSON.stringify(event) })
  }
  if (eventId) await calendar.remove(eventId)
  // A waived deadline keeps its link, so that reopening it brings its event back.
  if (isDeleted) await removeCalendarLink(db, deadlineId)
  else await storeCalendarLink(db, { deadlineId, eventId: null, content: null })
}

/** Brings the linked deadlines' events into step. False where that has to wait for permission. */
export async function reconcileCalendar(calendar: DeviceCalendar, db: Database): Promise<boolean> {
  const stale = await staleLinks(db)
  if (stale.length === 0) return true
  if (!(await calendar.isAllowed())) return false

  // One event that cannot be changed must not hold up the others.
  const failures: unknown[] = []
  for (const entry of stale) await mend(calendar, db, entry).catch((error) => failures.push(error))
  if (failures.length > 0) throw failures[0]
  return true
}

/**
 * Takes a workspace's events out of the calendar. Their links stay, so that the events return if
 * the workspace does. Without the permission, they are beyond reach.
 */
export async function withdrawCalendarEvents(db: Database): Promise<void> {
  const links = (await listCalendarLinks(db)).filter(({ eventId }) => eventId !== null)
  const calendar = calendarPort
  if (links.length === 0 || calendar.kind === 'file' || !(await calendar.isAllowed())) return
  // An event that will not go must not keep the workspace's records on the device.
  for (const link of links)
    await mend(calendar, db, { link, event: null, isDeleted: false }).catch(() => undefined)
}
