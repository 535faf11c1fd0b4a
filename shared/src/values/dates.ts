import { addDays } from 'date-fns/addDays'
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays'
import { format } from 'date-fns/format'
import { lightFormat } from 'date-fns/lightFormat'
import { parseISO } from 'date-fns/parseISO'
import { countOf } from './text'

/** A calendar date, `YYYY-MM-DD`. It has no zone and sorts as text. */
export type DateString = string
/** A UTC instant in ISO form. */
export type Instant = string

export interface WallClock {
  date: DateString
  /** `HH:mm`. */
  time: string
}

export function shiftDate(date: DateString, days: number): DateString {
  return lightFormat(addDays(parseISO(date), days), 'yyyy-MM-dd')
}

export function daysBetween(from: DateString, to: DateString): number {
  return differenceInCalendarDays(parseISO(to), parseISO(from))
}

const datePatterns = {
  standard: 'MMM d, yyyy',
  short: 'MMM d',
  weekday: 'EEE MMM d',
  full: 'EEE, MMM d, yyyy',
}

/** Always names the month, so that no reader has to guess its order. */
export function formatDate(
  date: DateString,
  style: keyof typeof datePatterns = 'standard',
): string {
  return format(parseISO(date), datePatterns[style])
}

/** "17:00" as "5:00 PM". */
export function formatTime(time: string): string {
  const hour = Number(time.slice(0, 2))
  return `${hour % 12 || 12}${time.slice(2)} ${hour < 12 ? 'AM' : 'PM'}`
}

export function describeDaysLeft(daysLeft: number): string {
  if (daysLeft < 0) return `${countOf(-daysLeft, 'day')} overdue`
  if (daysLeft === 0) return 'Today'
  return `${countOf(daysLeft, 'day')} left`
}

const zoneFormats = new Map<string, Intl.DateTimeFormat>()

function zoneFormat(timeZone: string): Intl.DateTimeFormat {
  const zoned =
    zoneFormats.get(timeZone) ??
    new Intl.DateTimeFormat('en-US', {
      timeZone,
      hourCycle: 'h23',
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
      hour: '2-digit',
      minute: '2-digit',
    })
  zoneFormats.set(timeZone, zoned)
  return zoned
}

export function isTimeZone(name: string): boolean {
  try {
    zoneFormat(name)
    return true
  } catch {
    return false
  }
}

/** What a clock in `timeZone` shows at an instant, whatever the device's own zone is. */
export function wallClockAt(instant: Instant, timeZone: string): WallClock {
  const shown = zoneFormat(timeZone).format(new Date(instant))
  const [month, day, year, hour, minute] = shown.match(/\d+/g) ?? []
  return { date: `${year}-${month}-${day}`, time: `${hour}:${minute}` }
}

export function formatInstant(instant: Instant, timeZone: string): string {
  const { date, time } = wallClockAt(instant, timeZone)
  return `${formatDate(date)}, ${formatTime(time)}`
}
