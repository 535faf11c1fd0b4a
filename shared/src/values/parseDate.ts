import { getDaysInMonth } from 'date-fns/getDaysInMonth'
import { format } from 'date-fns/format'
import { parseISO } from 'date-fns/parseISO'
import { countryNames, writesDayFirst, type Country } from './countries'
import { formatDate, type DateString } from './dates'
import { unclear, understood, type Parsed } from './parsed'
import { capitalize, tidySpaces } from './text'

export const EARLIEST_YEAR = 2000
export const LATEST_YEAR = 2099
const LONGEST_DATE = 60

const months =
  'january february march april may june july august september october november december'.split(' ')
const weekdays = 'sunday monday tuesday wednesday thursday friday saturday'.split(' ')

function indexOfName(names: readonly string[], word: string | undefined): number {
  return word !== undefined && word.length >= 3
    ? names.findIndex((name) => name.startsWith(word))
    : -1
}

function assemble(yearDigits: string, month: number, day: number): Parsed<DateString> {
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
    if (parts.length === 2 && digits.every((part) => part.length <= 2)) {
      return unclear('Add the year, such as Mar 3, 2027.')
    }
    if (parts.length === 3 && second !== undefined) {
      if (third !== undefined) return fromDigits([first, second, third], country)
      return first.length === 4
        ? assemble(first, month, Number(second))
        : assemble(second, month, Number(first))
    }
  }
  return unclear('Enter a day, month and year, such as Mar 3, 2027.')
}

/** Reads a date as people type or paste it. Day and month are ordered by `country`. */
export function parseDate(typed: string, country: Country): Parsed<DateString> {
  const text = tidySpaces(typed).toLowerCase()
  if (text.length > LONGEST_DATE) return unclear('That is too long to be a date.')
  const parts = text.replace(/(\d)(?:st|nd|rd|th)\b(?: of\b)?/g, '$1').match(/\d+|[a-z]+/g) ?? []
  const weekday = indexOfName(weekdays, parts[0])
  const date = fromParts(weekday < 0 ? parts : parts.slice(1), country)

  if (date.ok && weekday >= 0 && parseISO(date.value).getDay() !== weekday) {
    const actual = format(parseISO(date.value), 'EEEE')
    return unclear(`${formatDate(date.value)} is a ${actual}. Check the day or the date.`)
  }
  return date
}
