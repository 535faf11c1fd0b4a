import { Platform } from 'react-native'

const isAndroid = Platform.OS === 'android'

interface EventDetails {
  title: string
  location: string
  allDay: boolean
  startDate: string
  endDate: string
  timeZone?: string
}

interface CalendarDetails {
  title: string
  allowsModifications: boolean
  isPrimary?: boolean
}

const untouched = () => ({
  permission: 'undetermined' as 'undetermined' | 'granted' | 'denied',
  /** What the user answers when asked. */
  answer: 'granted' as 'granted' | 'denied',
  timesAsked: 0,
  calendars: [
    { title: 'Holidays', allowsModifications: false },
    { title: 'Family', allowsModifications: true },
    { title: 'Work', allowsModifications: true, isPrimary: true },
  ] as CalendarDetails[],
  events: new Map<string, EventDetails & { calendar: string }>(),
  eventsMade: 0,
})

/** The system's side of expo-calendar. The library's own JavaScript runs above it. */
export const phoneCalendar = untouched()

/** The days that a calendar app shows an all-day event on: UTC days on Android, local ones on iOS. */
function daysOf({ allDay, startDate, endDate, timeZone }: EventDetails) {
  if (!allDay) return 'not all day'
  if (isAndroid && (timeZone !== 'UTC' || !startDate.endsWith('T00:00:00.000Z'))) return 'invalid'
  const dayOf = (time: number) =>
    new Date(time).toLocaleDateString('en-CA', { timeZone: isAndroid ? 'UTC' : undefined })
  const days = [dayOf(Date.parse(startDate)), dayOf(Date.parse(endDate) - Number(isAndroid))]
  return [...new Set(days)].join(' to ')
}

export const calendarEvents = () =>
  [...phoneCalendar.events.values()].map((event) => ({
    title: event.title,
    day: daysOf(event),
    calendar: event.calendar,
  }))

function needAccess() {
  if (phoneCalendar.permission !== 'granted') throw new Error('CALENDAR permission is required')
}

class ExpoCalendarEvent {
  constructor(readonly id: string) {}

  /** Reports success for an event that is gone. */
  async update(details: EventDetails) {
    needAccess()
    Object.assign(phoneCalendar.events.get(this.id) ?? {}, details)
  }

  async delete() {
    needAccess()
    if (!phoneCalendar.events.delete(this.id)) throw new Error('Event could not be deleted')
  }
}

class ExpoCalendar {
  title = ''
  allowsModifications = false

  constructor(details: CalendarDetails) {
    Object.assign(this, details)
  }

  async createEvent(details: EventDetails) {
    needAccess()
    if (!this.allowsModifications) throw new Error('That calendar is read-only')
    const id = String(++phoneCalendar.eventsMade)
    phoneCalendar.events.set(id, { ...details, calendar: this.title })
    return new ExpoCalendarEvent(id)
  }
}

const getCalendarPermissions = async () => ({
  status: phoneCalendar.permission,
  granted: phoneCalendar.permission === 'granted',
})

const mockModule = {
  ExpoCalendar,
  ExpoCalendarEvent,
  ExpoCalendarAttendee: class {},
  ExpoCalendarReminder: class {},
  getCalendarPermissions,
  async requestCalendarPermissions() {
    phoneCalendar.timesAsked++
    if (phoneCalendar.permission === 'undetermined') phoneCalendar.permission = phoneCalendar.answer
    return getCalendarPermissions()
  },
  async getCalendars(entityType?: string) {
    needAccess()
    if (!isAndroid && entityType !== 'event') throw new Error('REMINDERS permission is required')
    return phoneCalendar.calendars.map((details) => new ExpoCalendar(details))
  },
  getDefaultCalendarSync() {
    const primary = phoneCalendar.calendars.find(({ isPrimary }) => isPrimary)
    if (!primary) throw new Error('Could not find the default calendar')
    return new ExpoCalendar(primary)
  },
  async createCalendar({ title }: CalendarDetails) {
    needAccess()
    const details = { title, allowsModifications: true, isPrimary: !isAndroid }
    phoneCalendar.calendars.push(details)
    return new ExpoCalendar(details)
  },
  async getEventById(id: string) {
    needAccess()
    if (phoneCalendar.events.has(id)) return new ExpoCalendarEvent(id)
    if (isAndroid) return null
    throw Object.assign(new Error(`Event with id ${id} could not be found`), {
      code: 'ERR_EVENT_NOT_FOUND',
    })
  },
}

jest.mock('../../../node_modules/expo-calendar/src/ExpoCalendar', () => mockModule)

export const resetCalendar = () => void Object.assign(phoneCalendar, untouched())

beforeEach(resetCalendar)
