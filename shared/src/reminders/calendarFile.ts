import { shiftDate, type Instant } from '../values'
import { calendarEventOf } from './calendarEvents'
import type { ScheduledDeadline } from './scheduledDeadline'

const LINE_BYTES = 75

const compact = (dateOrInstant: string): string => dateOrInstant.replace(/[-:]|\.\d+/g, '')

function escapeText(text: string): string {
  return text
    .replace(/[\\;,]/g, '\\$&')
    .replace(/\r\n|[\r\n]/g, '\\n')
    .replace(/\p{Cc}/gu, ' ')
}

function utf8Length(character: string): number {
  const point = character.codePointAt(0) ?? 0
  return 1 + [0x80, 0x800, 0x10000].filter((limit) => point >= limit).length
}

/** RFC 5545 limits a line by bytes, and a character must not be split. */
function fold(line: string): string {
  let folded = ''
  let bytes = 0
  for (const character of line) {
    if (bytes + utf8Length(character) > LINE_BYTES) {
      folded += '\r\n '
      bytes = 1
    }
    folded += character
    bytes += utf8Length(character)
  }
  return folded
}

function eventLines(deadline: ScheduledDeadline, now: Instant): string[] {
  const event = calendarEventOf(deadline)
  if (!event) return []
  return [
    'BEGIN:VEVENT',
    // With these two, importing the file again moves the event instead of adding another.
    `UID:${deadline.id}@deal-workspace`,
    `SEQUENCE:${deadline.version}`,
    `DTSTAMP:${compact(now)}`,
    `DTSTART;VALUE=DATE:${compact(event.date)}`,
    `DTEND;VALUE=DATE:${compact(shiftDate(event.date, 1))}`,
    `SUMMARY:${escapeText(event.title)}`,
    `LOCATION:${escapeText(event.location)}`,
    'TRANSP:TRANSPARENT',
    'END:VEVENT',
  ]
}

/** The text of an `.ics` file. */
export function calendarFileOf(deadlines: readonly ScheduledDeadline[], now: Instant): string {
  return [
    'BEGIN:VCALENDAR',
    'VERSION:2.0',
    'PRODID:-//Deal Workspace//EN',
    ...deadlines.flatMap((deadline) => eventLines(deadline, now)),
    'END:VCALENDAR',
  ]
    .map((line) => `${fold(line)}\r\n`)
    .join('')
}
