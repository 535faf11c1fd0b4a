import { tidySpaces, unclear, understood, type Parsed } from '../values'

const timePattern = /^(\d{1,2})(?:[:.h]?(\d{2}))? ?(?:([ap])\.? ?(?:m\.?)?)?$/
const midnight =
  'Midnight could start or end the day. Leave this blank for the whole day, or enter 11:59 PM.'

/** Reads a time of day as people type it, as `HH:mm`. */
export function parseTime(typed: string): Parsed<string> {
  const text = tidySpaces(typed).toLowerCase()
  if (/^(12 ?)?noon$/.test(text)) return understood('12:00')
  if (text === 'midnight') return unclear(midnight)
  const [, digits, minutes = '00', half] = timePattern.exec(text) ?? []
  const shown = Number(digits)
  if (digits === undefined || Number(minutes) > 59 || shown > (half ? 12 : 23)) {
    return unclear('Enter a time, such as 5 PM or 17:00.')
  }
  if (!half && shown <= 12 && !digits.startsWith('0')) {
    return unclear(`Add AM or PM, such as ${shown}:${minutes} PM.`)
  }
  const hour = half ? (shown % 12) + (half === 'p' ? 12 : 0) : shown
  const time = `${String(hour).padStart(2, '0')}:${minutes}`
  return time === '00:00' ? unclear(midnight) : understood(time)
}
