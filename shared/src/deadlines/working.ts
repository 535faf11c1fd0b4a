import { anchorLabels, type Anchor, type CountUnit, type Deadline, type Deal } from '../records'
import { countOf, formatDate, listInWords, shiftDate, type DateString } from '../values'
import { countDays, unitUsed, type DayCount } from './countDays'
import { bundledHoliday, hasHolidayTable, holidayOn, type HolidayRegion } from './holidays'

/** So many days before or after one of the deal's dates. */
export interface Period extends Pick<Deadline, 'countUnit' | 'countRoll'> {
  anchor: Anchor
  offsetDays: number
}

type CountingBasis = HolidayRegion & Pick<Deal, 'terms'>

const MOST_NAMED_HOLIDAYS = 2

/** No-break spaces, since a day that wraps away from its month reads as another number. */
function wholeDate(date: DateString, style: 'short' | 'weekday'): string {
  return formatDate(date, style).replace(/ /g, '\u00a0')
}

/** How a deadline is counted or, if it is fixed, how it was. */
export function periodOf({ anchor, offsetDays, countUnit, countRoll }: Deadline): Period | null {
  return anchor && offsetDays !== null ? { anchor, offsetDays, countUnit, countRoll } : null
}

function holidayFor(unit: CountUnit, region: HolidayRegion, date: DateString): string | undefined {
  if (unit !== 'disclosure') return holidayOn(region, date)
  const national = bundledHoliday(region.workspace.country, date)
  return national?.observed ? undefined : national?.name
}

function dayCountFor(period: Period, deal: CountingBasis): DayCount | null {
  const from = deal.terms[`${period.anchor}Date`]
  const unit = period.countUnit ?? deal.terms.countUnit
  if (from === null) return null
  return {
    from,
    days: period.offsetDays,
    unit,
    roll: period.countRoll ?? deal.terms.countRoll,
    holidays: { has: (date) => holidayFor(unit, deal, date) !== undefined },
  }
}

/** Null while the date that the period counts from is blank. */
export function countedDate(period: Period, deal: CountingBasis): DateString | null {
  const count = dayCountFor(period, deal)
  return count && countDays(count)
}

function wordPeriod({ anchor, offsetDays }: Pick<Period, 'anchor' | 'offsetDays'>): string {
  if (offsetDays === 0) return `The day of ${anchor}`
  return `${countOf(Math.abs(offsetDays), 'day')} ${offsetDays < 0 ? 'before' : 'after'} ${anchor}`
}

/** "Business days after acceptance": names the days that count, beside a box for their number. */
export function wordPeriodUnit(period: Period, { terms }: Pick<Deal, 'terms'>): string {
  const unit = unitUsed(period.countUnit ?? terms.countUnit, period.offsetDays)
  const direction = `${period.offsetDays < 0 ? 'before' : 'after'} ${period.anchor}`
  if (unit === 'disclosure') return `Days ${direction}, skipping Sundays and holidays`
  return `${unit === 'business' ? 'Business days' : 'Days'} ${direction}`
}

/** The holidays that made a count longer. One on a day that is skipped anyway did not. */
function skippedHolidays(count: DayCount, due: DateString, region: HolidayRegion): string[] {
  const plainStep = { ...count, days: Math.sign(count.days), holidays: new Set<DateString>() }
  const names: string[] = []
  for (let from = count.from; from !== due;) {
    from = countDays({ ...plainStep, from })
    const name = holidayFor(count.unit, region, from)
    if (name) names.push(name)
  }
  return names
}

function wordCount(count: DayCount, due: DateString, region: HolidayRegion): string {
  const unit = unitUsed(count.unit, count.days)
  const length = Math.abs(count.days)
  const end = wholeDate(due, 'weekday')
  if (unit === 'calendar') {
    const unrolled = shiftDate(count.from, count.days)
    if (unrolled === due) return `${countOf(length, 'day')} = ${end}`
    const landing = [wholeDate(unrolled, 'weekday'), holidayOn(region, unrolled)].filter(Boolean)
    return `${countOf(length, 'day')} = ${landing.join(', ')} → ${end}`
  }
  const holidays = skippedHolidays({ ...count, unit }, due, region)
  const skipped = [
    ...(unit === 'disclosure' ? ['Sundays'] : []),
    ...(holidays.length > MOST_NAMED_HOLIDAYS ? [`${holidays.length} holidays`] : holidays),
  ]
  const sum = `${countOf(length, unit === 'business' ? 'business day' : 'day')} = ${end}`
  return skipped.length === 0 ? sum : `${sum}, skipping ${listInWords(skipped)}`
}

/** "Acceptance Jun 18 + 15 days = Fri Jul 3, Independence Day (observed) → Mon Jul 6". */
export function workingOf(period: Period, deal: CountingBasis): string {
  const count = dayCountFor(period, deal)
  if (!count) return `${wordPeriod(period)}, once that date is in Terms`
  const due = countDays(count)
  if (count.days === 0 && due === count.from) return wordPeriod(period)
  const start = `${anchorLabels[period.anchor]} ${wholeDate(count.from, 'short')}`
  const working = `${start} ${count.days < 0 ? '−' : '+'} ${wordCount(count, due, deal)}`
  const unlisted = [count.from, due].find((date) => !hasHolidayTable(date))
  return unlisted ? `${working}. No holidays are listed for ${unlisted.slice(0, 4)}` : working
}

/** Where a deadline's date comes from. */
export function explainDate(deadline: Deadline, deal: CountingBasis): string {
  const period = periodOf(deadline)
  if (deadline.isFixed || !period) return 'Fixed date'
  if (countedDate(period, deal) !== deadline.dueDate) {
    return `Kept as it was when ${deadline.status === 'done' ? 'marked done' : 'waived'}`
  }
  return deadline.source === 'closing' ? 'The closing date in Terms' : workingOf(period, deal)
}
