import { upsertRows } from './rows'
import type { CalendarLink, Database } from './schema'

export function listCalendarLinks(db: Database): Promise<CalendarLink[]> {
  return db.selectFrom('calendarLink').selectAll().execute()
}

/** Links are not records: they belong to this device, never sync, and leave no Activity entry. */
export function storeCalendarLink(db: Database, link: CalendarLink): Promise<void> {
  return upsertRows(db, 'calendarLink', [link], 'deadlineId')
}

export async function removeCalendarLink(db: Database, deadlineId: string): Promise<void> {
  await db.deleteFrom('calendarLink').where('deadlineId', '=', deadlineId).execute()
}
