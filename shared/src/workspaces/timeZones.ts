import { isTimeZone, type Country } from '../values'

/** Listed here because Hermes has no `Intl.supportedValuesOf`. Any other zone can be typed. */
export const timeZoneLabels: Record<Country, Record<string, string>> = {
  US: {
    'America/New_York': 'Eastern',
    'America/Chicago': 'Central',
    'America/Denver': 'Mountain',
    'America/Phoenix': 'Arizona',
    'America/Los_Angeles': 'Pacific',
    'America/Anchorage': 'Alaska',
    'Pacific/Honolulu': 'Hawaii',
    'America/Puerto_Rico': 'Puerto Rico',
  },
  CA: {
    'America/St_Johns': 'Newfoundland',
    'America/Halifax': 'Atlantic',
    'America/Toronto': 'Eastern',
    'America/Winnipeg': 'Central',
    'America/Regina': 'Saskatchewan',
    'America/Edmonton': 'Mountain',
    'America/Vancouver': 'Pacific',
    'America/Whitehorse': 'Yukon',
  },
  GB: { 'Europe/London': 'United Kingdom' },
  AU: {
    'Australia/Sydney': 'New South Wales and ACT',
    'Australia/Melbourne': 'Victoria',
    'Australia/Brisbane': 'Queensland',
    'Australia/Hobart': 'Tasmania',
    'Australia/Adelaide': 'South Australia',
    'Australia/Darwin': 'Northern Territory',
    'Australia/Perth': 'Western Australia',
  },
}

/** A typed IANA name in its own spelling. "EST" is not taken: it would ignore daylight saving. */
export function timeZoneNamed(typed: string): string | undefined {
  const timeZone = typed.trim().replaceAll(' ', '_')
  if (!timeZone.includes('/') || !isTimeZone(timeZone)) return undefined
  return new Intl.DateTimeFormat('en-US', { timeZone }).resolvedOptions().timeZone
}
