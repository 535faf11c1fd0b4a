import { parseISO } from 'date-fns/parseISO'
import type { Deal } from '../records'
import type { Country, DateString } from '../values'
import table from './holidays.generated.json'

export interface Holiday {
  date: DateString
  name: string
  /** The day off that is given for a holiday on a weekend. */
  observed?: boolean
}

/** What decides a workspace's holidays. A deal has both. */
export type HolidayRegion = Pick<Deal, 'workspace' | 'holidayOverrides'>

export const holidayYears = { first: table.firstYear, last: table.lastYear }

const bundled: Record<string, Holiday[]> = table.holidays
const cached = new Map<string, Map<DateString, Holiday>>()

function bundledYear(country: Country, year: number | string): Map<DateString, Holiday> {
  const key = `${country} ${year}`
  const byDate = cached.get(key) ?? new Map(bundled[key]?.map((day) => [day.date, day]))
  cached.set(key, byDate)
  return byDate
}

export function bundledHoliday(country: Country, date: DateString): Holiday | undefined {
  return bundledYear(country, date.slice(0, 4)).get(date)
}

/** The country's public holiday on a date, before any workspace's own changes. */
export function holidayName(country: Country, date: DateString): string | undefined {
  return bundledHoliday(country, date)?.name
}

export function hasHolidayTable(date: DateString): boolean {
  const year = Number(date.slice(0, 4))
  return year >= holidayYears.first && year <= holidayYears.last
}

/** The holiday on a date, with what the workspace added and removed. */
export function holidayOn(
  { workspace: { country }, holidayOverrides }: HolidayRegion,
  date: DateString,
): string | undefined {
  const override = holidayOverrides.find((day) => day.date === date && day.country === country)
  if (!override) return holidayName(country, date)
  return override.isHoliday ? override.name : undefined
}

const weekendNames: Record<number, string> = { 0: 'Sunday', 6: 'Saturday' }

export function weekendName(date: DateString): string | undefined {
  return weekendNames[parseISO(date).getDay()]
}

export interface ListedHoliday extends Holiday {
  isHoliday: boolean
  isAdded: boolean
}

/** A year's holidays for Settings. Removed ones stay listed, so that they can be put back. */
export function holidaysOfYear(region: HolidayRegion, year: number): ListedHoliday[] {
  const { country } = region.workspace
  const national = bundledYear(country, year)
  const added = region.holidayOverrides.filter(
    (day) => day.country === country && day.date.startsWith(`${year}`) && !national.has(day.date),
  )
  return [...national.values(), ...added]
    .map(({ date, name }) => ({
      date,
      name,
      isHoliday: holidayOn(region, date) !== undefined,
      isAdded: !national.has(date),
    }))
    .sort((left, right) => left.date.localeCompare(right.date))
}
