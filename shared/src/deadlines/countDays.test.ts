import fc from 'fast-check'
import { afterAll, beforeAll, describe, expect, test, vi } from 'vitest'
import { wallClockAt } from '../values'
import { countDays } from './countDays'

const knownCounts = [
  ['2025-03-03', 10, 'calendar', 'next', [], '2025-03-13'],
  ['2025-03-14', 17, 'calendar', 'next', ['2025-03-31'], '2025-04-01'],
  ['2026-05-21', 3, 'business', 'none', ['2026-05-25'], '2026-05-27'],
  ['2026-06-18', 15, 'calendar', 'next', ['2026-06-19', '2026-07-03', '2026-07-04'], '2026-07-06'],
  [
    '2027-12-01',
    30,
    'calendar',
    'next',
    ['2027-12-24', '2027-12-25', '2027-12-31', '2028-01-01'],
    '2028-01-03',
  ],
  ['2026-11-23', 3, 'calendar', 'next', ['2026-11-26', '2026-11-27'], '2026-11-30'],
  ['2026-10-25', 7, 'calendar', 'none', [], '2026-11-01'],
  ['2025-11-21', 5, 'business_if_short', 'next', ['2025-11-27', '2025-11-28'], '2025-12-02'],
  ['2025-11-21', 6, 'business_if_short', 'next', ['2025-11-27', '2025-11-28'], '2025-12-01'],
  ['2027-03-04', 10, 'calendar', 'none', [], '2027-03-14'],
  ['2027-12-14', 10, 'calendar', 'none', ['2027-12-24'], '2027-12-24'],
  [
    '2027-12-23',
    5,
    'business',
    'none',
    ['2027-12-24', '2027-12-25', '2027-12-31', '2028-01-01'],
    '2028-01-03',
  ],
  [
    '2027-12-31',
    60,
    'calendar',
    'none',
    ['2027-12-31', '2028-01-01', '2028-01-17', '2028-02-21'],
    '2028-02-29',
  ],
  ['2026-07-06', -3, 'disclosure', 'none', ['2026-07-04'], '2026-07-01'],
  ['2026-03-09', -3, 'disclosure', 'none', [], '2026-03-05'],
  ['2027-12-28', -3, 'disclosure', 'none', ['2027-12-25'], '2027-12-23'],
  ['2027-03-04', 10, 'calendar', 'next', [], '2027-03-15'],
] as const

const DAY = 86_400_000
const plus = (date: string, days: number) =>
  new Date(Date.parse(date) + days * DAY).toISOString().slice(0, 10)
const weekday = (date: string) => new Date(date).getUTCDay()
const counts = fc
  .record({
    start: fc.nat(7000),
    days: fc.integer({ min: -90, max: 90 }),
    daysOff: fc.array(fc.integer({ min: -130, max: 130 }), { maxLength: 40 }),
  })
  .map(({ start, days, daysOff }) => {
    const from = plus('2021-01-01', start)
    return { from, days, holidays: new Set(daysOff.map((offset) => plus(from, offset))) }
  })
const seeded = { seed: 20250303, numRuns: 200 }

/** The dates after `from`, up to and including `to`, in either direction. */
function walked(from: string, to: string) {
  const days = (Date.parse(to) - Date.parse(from)) / DAY
  return Array.from({ length: Math.abs(days) }, (_, step) =>
    plus(from, (step + 1) * Math.sign(days)),
  )
}

describe.each([
  ['Pacific/Honolulu', 600],
  ['America/New_York', 300],
  ['Pacific/Auckland', -780],
])('with the device in %s', (zone, januaryOffset) => {
  beforeAll(() => {
    vi.stubEnv('TZ', zone)
    expect(new Date(2025, 0, 15).getTimezoneOffset()).toBe(januaryOffset)
  })
  afterAll(() => void vi.unstubAllEnvs())

  test.each(knownCounts)(
    '%s and %i %s days, rolling %s',
    (from, days, unit, roll, holidays, expected) => {
      expect(countDays({ from, days, unit, roll, holidays: new Set(holidays) })).toBe(expected)
    },
  )

  test.each([
    ['business', [0, 6]],
    ['disclosure', [0]],
  ] as const)(
    'a %s count passes exactly that many counted days, and ends on one',
    (unit, skipped: readonly number[]) => {
      fc.assert(
        fc.property(counts, (count) => {
          const end = countDays({ ...count, unit, roll: 'none' })
          const counted = walked(count.from, end).filter(
            (date) => !skipped.includes(weekday(date)) && !count.holidays.has(date),
          )
          expect(counted).toHaveLength(Math.abs(count.days))
          expect(counted.at(-1) ?? count.from).toBe(end)
          expect(end < count.from).toBe(count.days < 0)
        }),
        seeded,
      )
    },
  )

  test('a calendar count rolls to the nearest business day on its side, or not at all', () => {
    fc.assert(
      fc.property(counts, fc.constantFrom('next', 'previous'), (count, roll) => {
        const plain = plus(count.from, count.days)
        const end = countDays({ ...count, unit: 'calendar', roll })
        expect(countDays({ ...count, unit: 'calendar', roll: 'none' })).toBe(plain)
        expect(
          [plain, ...walked(plain, end)].filter(
            (date) => weekday(date) % 6 !== 0 && !count.holidays.has(date),
          ),
        ).toEqual([end])
        expect(roll === 'next' ? end >= plain : end <= plain).toBe(true)
      }),
      seeded,
    )
  })

  test("today is the workspace's, not the device's", () => {
    expect(wallClockAt('2025-03-14T04:59:00.000Z', 'America/Chicago')).toEqual({
      date: '2025-03-13',
      time: '23:59',
    })
    expect(wallClockAt('2025-03-14T05:00:00.000Z', 'America/Chicago')).toEqual({
      date: '2025-03-14',
      time: '00:00',
    })
  })
})
