import { shiftDate, type CalendarEvent } from '@deal-workspace/shared'
import {
  CalendarAccessLevel,
  createCalendar,
  EntityTypes,
  ExpoCalendarEvent,
  getCalendarPermissions,
  getCalendars,
  getDefaultCalendarSync,
  requestCalendarPermissions,
  SourceType,
  type ExpoCalendar,
  type ModifiableEventProperties,
} from 'expo-calendar'
import { Linking, Platform } from 'react-native'
import { darkPalette } from '@/theme'
import type { CalendarPort } from './types'

const OWN_CALENDAR = 'Deal Workspace'
const isAndroid = Platform.OS === 'android'

async function writableCalendar(): Promise<ExpoCalendar> {
  const writable = (await getCalendars(EntityTypes.EVENT)).filter(
    ({ allowsModifications, isVisible }) => allowsModifications && isVisible !== false,
  )
  if (!isAndroid && writable.length > 0) return getDefaultCalendarSync()
  return (
    writable.find(({ isPrimary }) => isPrimary) ??
    writable[0] ??
    createCalendar({
      title: OWN_CALENDAR,
      name: OWN_CALENDAR,
      color: darkPalette.accent,
      entityType: EntityTypes.EVENT,
      ownerAccount: OWN_CALENDAR,
      accessLevel: CalendarAccessLevel.OWNER,
      isVisible: true,
      isSynced: true,
      source: { isLocalAccount: true, name: OWN_CALENDAR, type: SourceType.LOCAL },
    })
  )
}

function detailsOf({ title, date, location }: CalendarEvent): Partial<ModifiableEventProperties> {
  // iOS takes the local day. Noon is still that day where Hermes has kept an earlier zone.
  const noon = new Date(`${date}T12:00:00`)
  const span = isAndroid
    ? {
        startDate: new Date(`${date}T00:00:00Z`),
        endDate: new Date(`${shiftDate(date, 1)}T00:00:00Z`),
        timeZone: 'UTC',
      }
    : { startDate: noon, endDate: noon }
  return { title, location, allDay: true, ...span }
}

/** Updating an event that the user has deleted can report success, so it is looked up first. */
async function findEvent(eventId: string): Promise<ExpoCalendarEvent | null> {
  try {
    return await ExpoCalendarEvent.get(eventId)
  } catch (error) {
    // Android answers null, on which expo-calendar's own code throws a TypeError.
    const isGone =
      error instanceof TypeError || (error as { code?: string }).code === 'ERR_EVENT_NOT_FOUND'
    if (isGone) return null
    throw error
  }
}

export const calendar: CalendarPort = {
  kind: 'device',
  isAllowed: async () => (await getCalendarPermissions()).granted,
  requestPermission: async () => (await requestCalendarPermissions()).granted,
  async save(eventId, event) {
    const existing = eventId && (await findEvent(eventId))
    if (!existing) return (await (await writableCalendar()).createEvent(detailsOf(event))).id
    await existing.update(detailsOf(event))
    return eventId
  },
  remove: async (eventId) => (await findEvent(eventId))?.delete(),
  openSettings: () => Linking.openSettings(),
}
