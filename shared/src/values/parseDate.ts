import { getDaysInMonth } from 'date-fns/getDaysInMonth'
import { format } from 'date-fns/format'
import { parseISO } from 'date-fns/parseISO'
import { countryNames, writesDayFirst, type Country } from './countries'
import { formatDate, type DateString } from './dates'
import { unclear, understood, type Parsed } from './parsed'
import { tidyPasted } from './pasted'
import { capitalize } from './text'

export const EARLIEST_YEAR = 2000
export const LATEST_YEAR = 2099
const LONGEST_DATE = 60

// A spreadsheet writes a plain date with this time.
const MIDNIGHT = /[t ](?:00?:00(?::00(?:\.0+)?)?z?|12:00:00 am)$/
const TIME_OF_DAY = /\d:\d\d|\d ?[ap]\.?m\b/
const DAY_RANGE = /[a-z]\.? \d{1,2} ?[-–&] ?\d{1,2}$/
const FILLER = /\b(?:on|the|this|day|of)\b|(\d)(?:st|nd|rd|th)\b/g

const months =
  'january february march april may june july august september october november december'.split(' ')
const weekdays = 'sunday monday tuesday wednesday thursday friday saturday'.split(' ')

function indexOfName(names: readonly string[], word: string | undefined): number {
  return word !== undefined && word.length >= 3
    ? names.findIndex((name) => name.startsWith(word))
    : -1
}

function assemble(yearDigits: string, month: number, day: number): Parsed<DateString> {
  if (yearDigits.length % 2 === 1) return unclear('Write the year with two or four digits.')
  const year = Number(yearDigits.length === 2 ? `20${yearDigits}` : yearDigits)
  if (year < EARLIEST_YEAR || year > LATEST_YEAR) {
    return unclear(`The year must be between ${EARLIEST_YEAR} and ${LATEST_YEAR}.`)
  }
  const monthName = months[month - 1]
  if (monthName === undefined) return unclear(`There is no month ${month}.`)
  const lastDay = getDaysInMonth(new Date(year, month - 1))
  if (day < 1 || day > lastDay) {
    return unclear(
      `${capitalize(monthName)} ${year} has ${lastDay} days, so there is no day ${day}.`,
    )
  }
  return understood(`${year}-${String(month).padStart(2, '0')}-${String(day).padStart(2, '0')}`)
}

function fromDigits(
  [first, second, third]: [string, string, string],
  country: Country,
): Parsed<DateString> {
  if (first.length === 4) return assemble(first, Number(second), Number(third))
  const monthFirst = assemble(third, Number(first), Number(second))
  const dayFirst = assemble(third, Number(second), Number(first))

  // Canadians write both orders, so only a date that can be read one way is taken.
  if (country === 'CA') {
    if (monthFirst.ok && dayFirst.ok && monthFirst.value !== dayFirst.value) {
      return unclear(
        `This could be ${formatDate(monthFirst.value)} or ${formatDate(dayFirst.value)}. Write the month's name.`,
      )
    }
    const yearFirst = assemble(first, Number(second), Number(third))
    if (third.length === 2 && Number(first) >= 20 && yearFirst.ok && first !== third) {
      return unclear('The year could be the first or the last number. Write it with four digits.')
    }
    return Number(first) > 12 ? dayFirst : monthFirst
  }

  const [local, swapped] = writesDayFirst(country) ? [dayFirst, monthFirst] : [monthFirst, dayFirst]
  if (local.ok || !swapped.ok) return local
  const order = writesDayFirst(country) ? 'day' : 'month'
  return unclear(
    `${local.message} This workspace (${countryNames[country]}) puts the ${order} first.`,
  )
}

function fromParts(parts: string[], country: Country): Parsed<DateString> {
  const month = Math.max(...parts.map((part) => indexOfName(months, part))) + 1
  const digits = parts.filter((part) => /^\d{1,4}$/.test(part))
  const [first, second, third] = digits

  if (first !== undefined && parts.length === digits.length + Math.sign(month)) {
    if (parts.length === 2) {
      const missing = digits.some((part) => part.length === 4) ? 'day' : 'year'
      return unclear(`Add the ${missing}, such as Mar 3, 2027.`)
    }
    if (parts.length === 3 && second !== undefined) {
      if (third !== undefined) return fromDigits([first, second, third], country)
      return first.length === 4
        ? assemble(first, month, Number(second))
        : assemble(second, month, Number(first))
    }
  }
  const strange = parts.find((part) => /^[a-z]/.test(part) && indexOfName(months, part) < 0)
  if (strange && digits.length === 2) return unclear(`There is no month "${strange}".`)
  return unclear('Enter a day, month and year, such as Mar 3, 2027.')
}

/** Eight digits split one way only, since no month is the 20 that starts a year. */
function partsOf(text: string): string[] {
  const compact = /^(\d\d)(\d\d)(20\d\d)$/.exec(text) ?? /^(20\d\d)(\d\d)(\d\d)$/.exec(text)
  return compact?.slice(1) ?? text.replace(FILLER, '$1').match(/\d+|[a-z]+/g) ?? []
}

/** Reads a date as people type or paste it. Day and month are ordered by `country`. */
export function parseDate(typed: string, country: Country): Parsed<DateString> {
  const text = tidyPasted(typed).toLowerCase().replace(MIDNIGHT, '')
  if (text.length > LONGEST_DATE) return unclear('That is too long to be a date.')
  if (TIME_OF_DAY.test(text)) return unclear('Enter the date without its time.')
  if (DAY_RANGE.test(text)) return unclear('Enter one date with its year, not a range.')
  const parts = partsOf(text)
  const dayName = parts.find((part) => indexOfName(weekdays, part) >= 0)
  const weekday = indexOfName(weekdays, dayName)
  const date = fromParts(
    parts.filter((part) => part !== dayName),
    country,
  )

  if (date.ok && weekday >= 0 && parseISO(date.value).getDay() !== weekday) {
    const actual = format(parseISO(date.value), 'EEEE')
    return unclear(`${formatDate(date.value)} is a ${actual}. Check the day or the date.`)
  }
  return date
}
