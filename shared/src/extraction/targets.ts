import { contingencyLabels } from '../records'

export const targetLabels = {
  'terms.price': 'Price',
  'terms.earnestMoney': 'Earnest money',
  'terms.financingType': 'Financing',
  'terms.loanAmount': 'Loan amount',
  'terms.concessions': 'Seller concessions',
  'terms.acceptanceDate': 'Acceptance date',
  'terms.closingDate': 'Closing date',
  'terms.contingencies.inspection': `${contingencyLabels.inspection} contingency`,
  'terms.contingencies.financing': `${contingencyLabels.financing} contingency`,
  'terms.contingencies.appraisal': `${contingencyLabels.appraisal} contingency`,
  'terms.contingencies.sale': `${contingencyLabels.sale} contingency`,
}
export type SuggestionTarget = keyof typeof targetLabels

export interface SuggestedField {
  target: SuggestionTarget
  label: string
  /** Plain: `412000`, `2025-03-13`, `10` or `conventional`. */
  value: string
  /** Counted from 1. */
  page: number
  confidence: number
  /** The words that the value was read from. */
  excerpt: string
}

/** One place where a page seems to state a term. */
export interface Reading extends Omit<SuggestedField, 'label' | 'page'> {
  /** The wording replaces an earlier value, as an amendment does. */
  amends?: boolean
  /** Bids, leases and policies use this wording too, so it counts only beside a sale price. */
  needsPrice?: boolean
  /** Something that the value alone would hide, shown after its label. */
  caveat?: string
}

/** How directly the wording ties a value to its term. These rank readings; they are not odds. */
export const confidence = { labelled: 0.9, stated: 0.8, implied: 0.6, doubtful: 0.45 }
