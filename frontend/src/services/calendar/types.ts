import type { CalendarEvent, ScheduledDeadline } from '@deal-workspace/shared'

/** A phone's own calendar, whose events the app keeps in step. */
export interface DeviceCalendar {
  kind: 'device'
  isAllowed(): Promise<boolean>
  requestPermission(): Promise<boolean>
  /** Changes the event with this id, or creates one where there is none. Returns its id. */
  save(eventId: string | null, event: CalendarEvent): Promise<string>
  remove(eventId: string): Promise<void>
  openSettings(): Promise<void>
}

/** A browser can only hand over a file. */
interface CalendarDownload {
  kind: 'file'
  download(deadlines: readonly ScheduledDeadline[]): Promise<void>
}

export type CalendarPort = DeviceCalendar | CalendarDownload
