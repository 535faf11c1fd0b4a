import { format } from 'date-fns/format'
import fc from 'fast-check'
import { afterEach, describe, expect, test, vi } from 'vitest'
import { countries } from './countries'
import { parseDate } from './parseDate'

const seeded = { seed: 303, numRuns: 300 }
const anyCountry = fc.constantFrom(...countries)
const anyDay = fc.integer({ min: 1, max: 36_525 }).map((day) => new Date(2000, 0, day, 12))
const read = (day: Date) => ({ ok: true, value: format(day, 'yyyy-MM-dd') })

test.each([
  '3/4/2025',
  '3/4/25',
  ' 03 - 04 - 25 ',
  '03042025',
  '20250304',
  'Mar 4, 2025',
  "Mar. 4th '25",
  '4-Mar-25',
  'this 4th day of March, 2025,',
  'March 4, 2025 (Tuesday)',
  '2025-03-04',
  '2025-03-04 00:00:00',
  '\u200e3/4/2025 12:00:00 AM',
])('%j is March 4 in the US', (typed) => {
  expect(parseDate(typed, 'US')).toEqual({ ok: true, value: '2025-03-04' })
})

test.each([
  ['2/30/2025', 'US', 'February 2025 has 28 days'],
  ['13/3/2025', 'US', 'puts the month first'],
  ['3/13/2025', 'GB', 'puts the day first'],
  ['3/4/25', 'CA', 'could be Mar 4, 2025 or Apr 3, 2025'],
  ['25-03-04', 'CA', 'year could be the first or the last'],
  ['Mar 3', 'US', 'Add the year'],
  ['March 2025', 'US', 'Add the day'],
  ['Mar 3-14', 'US', 'not a range'],
  ['Marhc 3 2025', 'US', 'no month "marhc"'],
  ['3/3/202', 'US', 'two or four digits'],
  ['3/3/1925', 'US', 'between 2000 and 2099'],
  ['Tue 3/3/25', 'US', 'is a Monday'],
  ['2025-03-04T02:00:00Z', 'US', 'without its time'],
  ['March 3, 2025 at 5pm', 'US', 'without its time'],
  ['soon', 'US', 'day, month and year'],
  ['3'.repeat(5000), 'US', 'too long'],
] as const)('%j is refused in %s: %s', (typed, country, cause) => {
  expect(parseDate(typed, country)).toEqual({ ok: false, message: expect.stringContaining(cause) })
})

describe.each(['Pacific/Honolulu', 'America/New_York', 'Pacific/Auckland'])('in %s', (zone) => {
  afterEach(() => vi.unstubAllEnvs())

  test('a named month or a leading year reads the same in every country', () => {
    vi.stubEnv('TZ', zone)
    const pattern = fc.constantFrom(
      ...['yyyy-MM-dd', 'yyyy/M/d', 'MMM d, yyyy', 'MMMM do yyyy', 'd MMM yy', 'EEE, MMM d, yyyy'],
    )
    fc.assert(
      fc.property(anyDay, pattern, anyCountry, fc.boolean(), (day, shape, country, shouts) => {
        const typed = format(day, shape)
        expect(parseDate(shouts ? typed.toUpperCase() : typed, country)).toEqual(read(day))
      }),
      seeded,
    )
  })
})

test('digits follow the order of the country, and Canada never guesses', () => {
  const between = fc.constantFrom('/', '-', '.', ' ', ' / ')
  fc.assert(
    fc.property(anyDay, between, fc.constantFrom('yy', 'yyyy'), (day, mark, year) => {
      const monthFirst = format(day, ['M', 'd', year].join(mark))
      const dayFirst = format(day, ['dd', 'MM', year].join(mark))
      expect(parseDate(monthFirst, 'US')).toEqual(read(day))
      expect(parseDate(dayFirst, 'GB')).toEqual(read(day))
      expect(parseDate(dayFirst, 'AU')).toEqual(read(day))
      for (const typed of [monthFirst, dayFirst, format(day, ['yyyy', 'M', 'd'].join(mark))]) {
        expect([
          read(day),
          { ok: false, message: expect.stringContaining('could be') },
        ]).toContainEqual(parseDate(typed, 'CA'))
      }
    }),
    seeded,
  )
})

test('a date is taken exactly when the calendar has it', () => {
  const upTo = (max: number) => fc.integer({ min: 0, max })
  fc.assert(
    fc.property(upTo(99), upTo(14), upTo(33), (years, month, day) => {
      const made = new Date(Date.UTC(2000 + years, month - 1, day))
      const exists = made.getUTCMonth() === month - 1 && made.getUTCDate() === day
      expect(parseDate(`${month}/${day}/${2000 + years}`, 'US').ok).toBe(exists)
    }),
    { ...seeded, numRuns: 2000 },
  )
})
