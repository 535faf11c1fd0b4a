import { refuse } from '../actions/refusal'
import type { DealRules } from '../actions/types'
import { bidsOn } from './comparison'
import { creditOffers } from './credits'

export const inspectionRules: DealRules = {
  // A teammate can record a bid while an approval is given or withdrawn.
  regenerate(draft, { bids }) {
    const approved = bids.filter(({ status }) => status === 'approved')
    for (const bid of bids.filter(({ status }) => status !== 'approved')) {
      const isSettled = approved.some(({ bidRequestId }) => bidRequestId === bid.bidRequestId)
      draft.update('bid', bid.id, { status: isSettled ? 'rejected' : 'received' })
    }
  },
  check(deal) {
    for (const { outcome, creditCents } of deal.findings) {
      if (outcome === 'credit' ? !creditCents : creditCents !== null)
        refuse('A credit needs an amount above 0.', 'creditCents')
    }
    // Reopening an earlier one would count its credits twice.
    if (
      creditOffers(deal)
        .slice(0, -1)
        .some(({ status }) => status === 'proposed')
    )
      refuse('A later amendment has replaced this one for the inspection credits.')
    for (const request of deal.bidRequests) {
      const bids = bidsOn(deal, request.id)
      if (bids.filter(({ status }) => status === 'approved').length > 1)
        refuse('Only one bid on a request can be approved.')
      const asked = new Set(request.findingIds)
      if (bids.some(({ findingIds }) => findingIds.some((id) => !asked.has(id))))
        refuse('A bid can cover only the findings in its request.', 'findingIds')
    }
  },
}
