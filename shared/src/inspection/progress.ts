import type { BidRequest, Deal } from '../records'
import { countOf, formatDate, wallClockAt, type DateString } from '../values'
import { approvedBidOf, bidsOn, yetToReply } from './comparison'

export type RequestPhase = 'unsent' | 'waiting' | 'overdue' | 'deciding' | 'approved'

export function phaseOf(deal: Deal, request: BidRequest, today: DateString): RequestPhase {
  const bids = bidsOn(deal, request.id)
  if (approvedBidOf(bids)) return 'approved'
  if (bids.length === 0 && request.sentAt === null) return 'unsent'
  if (bids.length > 0 && yetToReply(deal, request.id).length === 0) return 'deciding'
  return request.replyBy !== null && request.replyBy < today ? 'overdue' : 'waiting'
}

/** "2 findings · Sent Mar 3 · Reply by Mar 7". */
export function requestSummary({ workspace }: Deal, request: BidRequest): string {
  const { findingIds, sentAt, replyBy } = request
  return [
    countOf(findingIds.length, 'finding'),
    sentAt && `Sent ${formatDate(wallClockAt(sentAt, workspace.timeZone).date, 'short')}`,
    replyBy && `Reply by ${formatDate(replyBy, 'short')}`,
  ]
    .filter(Boolean)
    .join(' · ')
}
