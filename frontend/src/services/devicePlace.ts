import { getCalendars, getLocales } from 'expo-localization'

/** Where the device is, from which a new workspace takes its country and time zone. */
export function devicePlace(): { region: string | null; timeZone: string } {
  return { region: getLocales()[0].regionCode, timeZone: getCalendars()[0].timeZone ?? 'UTC' }
}
