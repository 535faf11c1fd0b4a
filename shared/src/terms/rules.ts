import { refuse } from '../actions/refusal'
import type { DealRules } from '../actions/types'
import type { AgreedTerms } from '../records'
import { formatDate } from '../values'

export function checkTerms({
  priceCents,
  loanAmountCents,
  financingType,
  acceptanceDate,
  closingDate,
}: AgreedTerms): void {
  if (financingType === 'cash' && loanAmountCents) {
    refuse('A cash deal has no loan. Change the financing first.', 'loanAmountCents')
  }
  if (priceCents !== null && loanAmountCents && loanAmountCents > priceCents) {
    refuse('The loan is more than the price. Enter it without financed fees.', 'loanAmountCents')
  }
  if (acceptanceDate && closingDate && closingDate < acceptanceDate) {
    refuse(`Closing cannot be before acceptance (${formatDate(acceptanceDate)}).`, 'closingDate')
  }
}

export const termsRules: DealRules = { check: ({ terms }) => checkTerms(terms) }
