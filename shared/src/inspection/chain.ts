import type { BidRequest, Deal, Repair } from '../records'
import { countOf, formatDate } from '../values'
import { approvedBidOf, bidsOn } from './comparison'

/** A record further along a finding's way to being repaired. */
export interface ChainLink {
  section: 'bids' | 'repairs'
  recordId: string
  /** The record's title. */
  title: string
  /** Where the finding stands there: "2 bids", "Repair Apr 9", "Repaired". */
  standing: string
  /** `left` means that the request was settled without this finding. */
  state: 'unsent' | 'waiting' | 'left' | 'done'
}

function repairStanding({ status, scheduledDate }: Repair): string {
  if (status === 'complete') return 'Repaired'
  if (status === 'in_progress') return 'Repair in progress'
  return scheduledDate ? `Repair ${formatDate(scheduledDate, 'short')}` : 'Repair pending'
}

function requestStanding(
  deal: Deal,
  request: BidRequest,
  findingId: string,
): Pick<ChainLink, 'standing' | 'state'> {
  const bids = bidsOn(deal, request.id)
  const approved = approvedBidOf(bids)
  if (approved) {
    return approved.findingIds.includes(findingId)
      ? { standing: 'Bid approved', state: 'done' }
      : { standing: 'Not in the approved bid', state: 'left' }
  }
  const count = bids.filter(({ findingIds }) => findingIds.includes(findingId)).length
  if (count > 0) return { standing: countOf(count, 'bid'), state: 'waiting' }
  return request.sentAt || bids.length > 0
    ? { standing: 'Waiting for bids', state: 'waiting' }
    : { standing: 'Request not sent', state: 'unsent' }
}

/** The finding's requests, then its repairs, each oldest first. The last is where it stands. */
export function chainOf(deal: Deal, findingId: string): ChainLink[] {
  const holding = <Holder extends BidRequest | Repair>(records: readonly Holder[]): Holder[] =>
    records
      .filter(({ findingIds }) => findingIds.includes(findingId))
      .sort((left, right) => Date.parse(left.createdAt) - Date.parse(right.createdAt))
  return [
    ...holding(deal.bidRequests).map((request): ChainLink => ({
      section: 'bids',
      recordId: request.id,
      title: request.title,
      ...requestStanding(deal, request, findingId),
    })),
    ...holding(deal.repairs).map((repair): ChainLink => ({
      section: 'repairs',
      recordId: repair.id,
      title: repair.title,
      standing: repairStanding(repair),
      state: repair.status === 'complete' ? 'done' : 'waiting',
    })),
  ]
}
