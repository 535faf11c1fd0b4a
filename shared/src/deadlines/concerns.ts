import type { Concern, ConcernFinder } from '../deals/concern'
import type { Deadline, Deal, Stage } from '../records'
import { hasReached, isActiveStage } from '../stages/order'
import { daysBetween, formatDate, type WallClock } from '../values'
import { holidayOn, weekendName } from './holidays'
import { hasPassed, liveDeadlines, type DatedDeadline } from './live'
import { contingencyOf } from './templates'

const MOST_LISTED = 2

/** A line for each deadline, or one for them all where there are many. */
function folded<Item extends Deadline>(
  deadlines: readonly Item[],
  [level, dueBy]: [Concern['level'], Stage],
  wordOne: (deadline: Item) => string,
  wordMany: string,
): Concern[] {
  const common = { section: 'deadlines', level, dueBy } as const
  if (deadlines.length > MOST_LISTED) {
    return [{ ...common, text: `${deadlines.length} ${wordMany}` }]
  }
  return deadlines.map((deadline) => ({
    ...common,
    text: wordOne(deadline),
    recordId: deadline.id,
  }))
}

const dayOf = ({ dueDate }: DatedDeadline): string => formatDate(dueDate, 'short')

function clashes(deal: Deal, upcoming: DatedDeadline[]): Concern[] {
  const { closingDate } = deal.terms
  if (closingDate === null) return []
  const dayOff = holidayOn(deal, closingDate) ?? weekendName(closingDate)?.replace(/^/, 'a ')
  return [
    ...folded(
      upcoming.filter(({ source }) => source === 'closing' && dayOff),
      ['warning', 'closing'],
      () => `Closing falls on ${dayOff}`,
      '',
    ),
    ...folded(
      upcoming.filter((deadline) => contingencyOf(deadline) && deadline.dueDate > closingDate),
      ['warning', 'closing'],
      (deadline) => `${deadline.title} ends ${dayOf(deadline)}, after closing`,
      'contingencies end after closing',
    ),
  ]
}

function undated({ deadlines, transaction: { stage } }: Deal): Concern[] {
  if (!isActiveStage(stage) || !hasReached(stage, 'under_contract')) return []
  return folded(
    deadlines.filter(({ status, dueDate }) => status === 'open' && dueDate === null),
    ['warning', 'closing'],
    ({ title, anchor }) => `${title} has no date until the ${anchor} date is set`,
    'deadlines have no date until the closing date is set',
  )
}

function approaching(deal: Deal, upcoming: DatedDeadline[], now: WallClock): Concern[] {
  const { closingDate } = deal.terms
  const isImminent = ({ dueDate }: DatedDeadline): boolean => daysBetween(now.date, dueDate) <= 1
  const unfinished = upcoming.filter(
    (deadline) =>
      !isImminent(deadline) &&
      deadline.source !== 'closing' &&
      (closingDate === null || deadline.dueDate <= closingDate),
  )
  const wordOpen = (deadline: DatedDeadline): string =>
    `${deadline.title} is open, due ${dayOf(deadline)}`
  const isInspection = ({ source }: Deadline): boolean => source === 'inspection'
  return [
    ...folded(
      upcoming.filter(isImminent),
      ['warning', 'closed'],
      ({ title, dueDate }) => `${title} is due ${dueDate === now.date ? 'today' : 'tomorrow'}`,
      'deadlines are due by tomorrow',
    ),
    ...folded(unfinished.filter(isInspection), ['open', 'repairs'], wordOpen, ''),
    ...folded(
      unfinished.filter((deadline) => !isInspection(deadline)),
      ['open', 'closing'],
      wordOpen,
      'deadlines are open',
    ),
  ]
}

export const deadlineConcerns: ConcernFinder = (deal, now) => {
  const live = liveDeadlines(deal)
  const upcoming = live.filter((deadline) => !hasPassed(deadline, now))
  return [
    ...folded(
      live.filter((deadline) => hasPassed(deadline, now)),
      ['bad', 'offer'],
      (deadline) => `${deadline.title} was missed on ${dayOf(deadline)}`,
      'deadlines were missed',
    ),
    ...approaching(deal, upcoming, now),
    ...clashes(deal, upcoming),
    ...undated(deal),
  ]
}
