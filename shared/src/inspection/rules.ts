import { refuse } from '../actions/refusal'
import type { DealRules } from '../actions/types'
import { bidsOn } from './comparison'

export const inspectionRules: DealRules = {
  check(deal) {
    for (const { outcome, creditCents } of deal.findings) {
      if (outcome === 'credit' ? !creditCents : creditCents !== null)
        refuse('A credit needs an amount above 0.', 'creditCents')
    }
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
