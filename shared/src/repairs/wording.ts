import { wordingOf, type Deal, type Repair } from '../records'
import { formatDate } from '../values'
import { bidOfRepair, repairEndDate } from './schedule'

export function whoRepairs(deal: Deal, repair: Repair): string {
  const bid = bidOfRepair(deal, repair)
  return bid ? wordingOf(deal).nameOf('person', bid.contractorId) : 'Arranged by the seller'
}

/** "Apr 9", or "Apr 9 – Apr 11" for a bid of three days. */
export function workDays(
  deal: Deal,
  repair: Repair,
  style: 'short' | 'standard' = 'short',
): string | null {
  const end = repairEndDate(deal, repair)
  if (!repair.scheduledDate || !end) return null
  return [...new Set([repair.scheduledDate, end])]
    .map((date) => formatDate(date, style))
    .join(' – ')
}
