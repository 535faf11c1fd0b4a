import { dealAction, type DealAction } from '../actions/dealAction'
import type { AgreedTerms } from '../records'

/** The one way that terms change, whether typed, accepted from an offer or read from a document. */
export const saveTerms: DealAction<{ terms: Partial<AgreedTerms> }> = dealAction(
  (draft, deal, { terms }) => {
    draft.update('terms', deal.terms.id, terms)
  },
)
