import { refuse } from '../actions/refusal'
import type { DealRules } from '../actions/types'
import type { AgreedTerms } from '../records'
import { formatAmount, formatDate } from '../values'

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
    refuse(
      `A loan of ${formatAmount(loanAmountCents)} is more than the price of ${formatAmount(priceCents)}. Lower the loan, and enter it without financed fees.`,
      'loanAmountCents',
    )
  }
  if (acceptanceDate && closingDate && closingDate < acceptanceDate) {
    refuse(`Closing cannot be before acceptance (${formatDate(acceptanceDate)}).`, 'closingDate')
  }
}

export const termsRules: DealRules = { check: ({ terms }) => checkTerms(terms) }
