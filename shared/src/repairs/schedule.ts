import type { Bid, Deal, Repair } from '../records'
import { formatDate, shiftDate, type DateString } from '../values'

export function bidOfRepair({ bids }: Deal, { bidId }: Repair): Bid | undefined {
  return bids.find(({ id }) => id === bidId)
}

/** The last day of work: the bid's days in a row, counting the scheduled day as the first. */
export function repairEndDate(deal: Deal, repair: Repair): DateString | null {
  const days = Math.max(1, bidOfRepair(deal, repair)?.durationDays ?? 1)
  return repair.scheduledDate && shiftDate(repair.scheduledDate, days - 1)
}

/** The last walkthrough among the deadlines, whether generated or the user's own. */
function walkthroughDate({ deadlines }: Deal): DateString | undefined {
  return deadlines
    .filter(
      ({ source, title, status }) =>
        status !== 'waived' && /walk[ -]?(through|thru)/i.test(`${source} ${title}`),
    )
    .flatMap(({ dueDate }) => dueDate ?? [])
    .sort()
    .at(-1)
}

export interface RepairWarning {
  level: 'bad' | 'warning'
  /** A few words, for a chip. */
  label: string
  text: string
}

/** What is wrong with an unfinished repair's dates, worst first. It never blocks a save. */
export function repairWarning(
  deal: Deal,
  repair: Repair,
  today: DateString,
): RepairWarning | undefined {
  const end = repairEndDate(deal, repair)
  if (!end || repair.status === 'complete') return undefined
  const milestones = [
    { level: 'bad', name: 'closing', date: deal.terms.closingDate },
    { level: 'warning', name: 'the walkthrough', date: walkthroughDate(deal) },
  ] as const
  const ending = formatDate(end, 'short')
  for (const { level, name, date } of milestones) {
    if (date && end > date) {
      const text = `The work would end ${ending}, after ${name} on ${formatDate(date, 'short')}.`
      return { level, label: `Ends after ${name}`, text }
    }
  }
  return end < today
    ? { level: 'warning', label: 'Running late', text: `The work was due to end ${ending}.` }
    : undefined
}

/** Unfinished repairs first, soonest at the top and undated ones after them. */
export function repairsInOrder({ repairs }: Deal): Repair[] {
  const rank = ({ status, scheduledDate, createdAt }: Repair): string =>
    `${Number(status === 'complete')} ${scheduledDate ?? '9999'} ${createdAt}`
  return [...repairs].sort((left, right) => rank(left).localeCompare(rank(right)))
}
