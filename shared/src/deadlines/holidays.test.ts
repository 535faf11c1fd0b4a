import { expect, test } from 'vitest'
import { countries, shiftDate } from '../values'
import { holidayName } from './holidays'

// The dates agree with github.com/vacanza/holidays (MIT), which the table is not made from.
const federalHolidays = {
  "New Year's Day": '2024-01-01 2025-01-01 2026-01-01 2027-01-01',
  'Martin Luther King Jr. Day': '2024-01-15 2025-01-20 2026-01-19 2027-01-18',
  "Washington's Birthday": '2024-02-19 2025-02-17 2026-02-16 2027-02-15',
  'Memorial Day': '2024-05-27 2025-05-26 2026-05-25 2027-05-31',
  'Juneteenth National Independence Day': '2024-06-19 2025-06-19 2026-06-19 2027-06-19',
  'Independence Day': '2024-07-04 2025-07-04 2026-07-04 2027-07-04',
  'Labor Day': '2024-09-02 2025-09-01 2026-09-07 2027-09-06',
  'Columbus Day': '2024-10-14 2025-10-13 2026-10-12 2027-10-11',
  'Veterans Day': '2024-11-11 2025-11-11 2026-11-11 2027-11-11',
  'Thanksgiving Day': '2024-11-28 2025-11-27 2026-11-26 2027-11-25',
  'Christmas Day': '2024-12-25 2025-12-25 2026-12-25 2027-12-25',
  'Independence Day (observed)': '2026-07-03 2027-07-05',
  'Juneteenth National Independence Day (observed)': '2027-06-18',
  'Christmas Day (observed)': '2027-12-24',
  "New Year's Day (observed)": '2027-12-31',
}

test('the US table holds the federal holidays of 2024 to 2027, and no other day', () => {
  const found = {}
  for (let date = '2024-01-01'; date < '2028'; date = shiftDate(date, 1)) {
    const name = holidayName('US', date)
    if (name !== undefined) found[name] = `${found[name] ?? ''} ${date}`.trim()
  }
  expect(found).toEqual(federalHolidays)
})

test.each(countries)('%s has a table for 2020 to 2040', (country) => {
  for (let year = 2020; year <= 2040; year++)
    expect(holidayName(country, `${year}-12-25`)).toBe('Christmas Day')
})

test.each([
  ['US', '2020-06-19', undefined],
  ['CA', '2027-05-24', 'Victoria Day'],
  ['GB', '2027-12-28', 'Boxing Day (observed)'],
  ['AU', '2025-01-27', 'Australia Day (observed)'],
  ['GB', '2025-07-04', undefined],
] as const)('%s on %s has %s', (country, date, name) => {
  expect(holidayName(country, date)).toBe(name)
})
