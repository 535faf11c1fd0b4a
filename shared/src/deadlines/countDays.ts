import type { CountRoll, CountUnit } from '../records'
import { shiftDate, type DateString } from '../values'
import { weekendName } from './holidays'

const LONGEST_SHORT_PERIOD = 5

export interface DayCount {
  /** Day 0, which is never counted. */
  from: DateString
  /** Negative for "before". */
  days: number
  unit: CountUnit
  /** Where a calendar count goes when it ends on a weekend or holiday. */
  roll: CountRoll
  holidays: Pick<ReadonlySet<DateString>, 'has'>
}

export function unitUsed(unit: CountUnit, days: number): Exclude<CountUnit, 'business_if_short'> {
  if (unit !== 'business_if_short') return unit
  return Math.abs(days) <= LONGEST_SHORT_PERIOD ? 'business' : 'calendar'
}

function walk(from: DateString, days: number, counts: (date: DateString) => boolean): DateString {
  let date = from
  for (let left = Math.abs(days); left > 0;) {
    date = shiftDate(date, Math.sign(days))
    if (counts(date)) left--
  }
  return date
}

export function countDays({ from, days, unit, roll, holidays }: DayCount): DateString {
  const isBusinessDay = (date: DateString): boolean => !weekendName(date) && !holidays.has(date)
  switch (unitUsed(unit, days)) {
    case 'business':
      return walk(from, days, isBusinessDay)
    case 'disclosure':
      return walk(from, days, (date) => weekendName(date) !== 'Sunday' && !holidays.has(date))
    case 'calendar': {
      const end = shiftDate(from, days)
      if (roll === 'none' || isBusinessDay(end)) return end
      return walk(end, roll === 'next' ? 1 : -1, isBusinessDay)
    }
  }
}

/** Whether a unit can count calendar days, which are the only ones that roll. */
export function rollApplies(unit: CountUnit): boolean {
  return unit === 'calendar' || unit === 'business_if_short'
}
