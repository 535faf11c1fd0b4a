import { dealAction, type DealAction } from '../actions/dealAction'
import type { Draft } from '../actions/draft'
import type { AgreedTerms, Deal } from '../records'

/** Cash sets the loan to 0, and leaving cash makes it blank again. */
export function withLoanForFinancing(
  current: AgreedTerms,
  changes: Partial<AgreedTerms>,
): Partial<AgreedTerms> {
  if (changes.financingType === 'cash') return { ...changes, loanAmountCents: 0 }
  const leavesCash = current.financingType === 'cash' && changes.financingType !== undefined
  return leavesCash ? { loanAmountCents: null, ...changes } : changes
}

/** The one way that terms change, whether typed, accepted from an offer or read from a document. */
export function applyTerms(draft: Draft, deal: Deal, changes: Partial<AgreedTerms>): void {
  draft.update('terms', deal.terms.id, withLoanForFinancing(deal.terms, changes))
}

export const saveTerms: DealAction<{ terms: Partial<AgreedTerms> }> = dealAction(
  (draft, deal, { terms }) => applyTerms(draft, deal, terms),
)
