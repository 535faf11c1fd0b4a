// Writes the bundled holiday table. The dates come from date-holidays
// (github.com/commenthol/date-holidays), whose data is licensed CC BY-SA 4.0.
import { writeFileSync } from 'node:fs'
import { isWeekend } from 'date-fns/isWeekend'
import { parseISO } from 'date-fns/parseISO'
import Holidays from 'date-holidays'
import { countries, shiftDate, type Country, type DateString } from '../shared/src/values'

const FIRST_YEAR = 2020
const LAST_YEAR = 2040
const target = new URL('../shared/src/deadlines/holidays.generated.json', import.meta.url)

interface Holiday {
  date: DateString
  name: string
  observed?: true
}

interface Source {
  state?: string
  /** date-holidays rules for days that its national list leaves out. */
  extraRules?: Record<string, string>
  officialNames?: Record<string, string>
  /** The day off that is given for a holiday on a weekend, if any. */
  dayOffFor(holiday: Holiday, taken: ReadonlySet<DateString>): DateString | undefined
}

function nearestWeekday({ date }: Holiday): DateString {
  return shiftDate(date, parseISO(date).getDay() === 0 ? 1 : -1)
}

function nextFreeWeekday({ date }: Holiday, taken: ReadonlySet<DateString>): DateString {
  let day = date
  while (isWeekend(parseISO(day)) || taken.has(day)) day = shiftDate(day, 1)
  return day
}

const sources: Record<Country, Source> = {
  US: {
    officialNames: {
      Juneteenth: 'Juneteenth National Independence Day',
      'Labour Day': 'Labor Day',
    },
    dayOffFor: nearestWeekday,
  },
  CA: {
    // The national list has only what every province keeps. These complete the federal holidays.
    extraRules: {
      'monday before 05-25': 'Victoria Day',
      '09-30 since 2021': 'National Day for Truth and Reconciliation',
      '2nd monday in October': 'Thanksgiving Day',
      '11-11': 'Remembrance Day',
      '12-26': 'Boxing Day',
    },
    dayOffFor: nextFreeWeekday,
  },
  GB: { state: 'ENG', dayOffFor: nextFreeWeekday },
  AU: {
    dayOffFor: (holiday, taken) =>
      /^(Easter|Anzac)/.test(holiday.name) ? undefined : nextFreeWeekday(holiday, taken),
  },
}

const fixedDays: Record<string, string> = { "New Year's Day": '01-01', 'Australia Day': '01-26' }

/** date-holidays marks observed days in several ways, so only the days themselves are taken. */
function actualHolidays(country: Country, year: number): Holiday[] {
  const { state, extraRules = {}, officialNames = {} } = sources[country]
  const calendar = new Holidays({ country, state }, { languages: ['en'] })
  for (const [rule, name] of Object.entries(extraRules)) {
    calendar.setHoliday(rule, { name: { en: name }, type: 'public' })
  }
  const named = calendar
    .getHolidays(year)
    .filter(({ type, substitute }) => type === 'public' && !substitute)
    .map((holiday): [string, DateString] => {
      const name = officialNames[holiday.name] ?? holiday.name.replaceAll('’', "'")
      return [name, fixedDays[name] ? `${year}-${fixedDays[name]}` : holiday.date.slice(0, 10)]
    })
  return [...new Map(named)].map(([name, date]) => ({ date, name }))
}

function withObservedDays(country: Country, year: number): Holiday[] {
  const actual = actualHolidays(country, year)
  const taken = new Set(actual.map(({ date }) => date))
  return actual.flatMap((holiday): Holiday[] => {
    const dayOff = isWeekend(parseISO(holiday.date)) && sources[country].dayOffFor(holiday, taken)
    if (!dayOff) return [holiday]
    taken.add(dayOff)
    return [holiday, { date: dayOff, name: `${holiday.name} (observed)`, observed: true }]
  })
}

function holidaysOf(country: Country, year: number): Holiday[] {
  // New Year's Day can be observed on December 31 of the year before.
  return [...withObservedDays(country, year), ...withObservedDays(country, year + 1)]
    .filter(({ date }) => date.startsWith(`${year}`))
    .sort((left, right) => left.date.localeCompare(right.date))
}

const years = Array.from({ length: LAST_YEAR - FIRST_YEAR + 1 }, (_, step) => FIRST_YEAR + step)
const table = {
  credit: 'Adapted from date-holidays (github.com/commenthol/date-holidays), CC BY-SA 4.0.',
  firstYear: FIRST_YEAR,
  lastYear: LAST_YEAR,
  holidays: Object.fromEntries(
    countries.flatMap((country) =>
      years.map((year) => [`${country} ${year}`, holidaysOf(country, year)]),
    ),
  ),
}
// One country and year to a line keeps a regenerated table's diff readable.
writeFileSync(target, `${JSON.stringify(table).replace(/"[A-Z]{2} \d{4}":/g, '\n$&')}\n`)
