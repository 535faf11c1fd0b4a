import { refuse } from '../actions/refusal'
import type { DealRules } from '../actions/types'
import { stageLabels, type Stage, type Terms } from '../records'
import { listInWords } from '../values'
import { hasReached } from './order'

export interface ContractGap {
  field: keyof Terms
  message: string
}

/** What the terms lack for a deal to stand at `stage`. */
export function contractGap(stage: Stage, terms: Terms): ContractGap | undefined {
  if (!hasReached(stage, 'under_contract')) return undefined
  const missing = [
    ...(terms.priceCents ? [] : ['a price']),
    ...(terms.acceptanceDate ? [] : ['an acceptance date']),
  ]
  if (missing.length === 0) return undefined
  return {
    field: terms.priceCents ? 'acceptanceDate' : 'priceCents',
    message: `${stageLabels[stage]} needs ${listInWords(missing)}.`,
  }
}

export const stageRules: DealRules = {
  check({ transaction, terms }) {
    const gap = contractGap(transaction.stage, terms)
    if (gap) refuse(gap.message, gap.field)
  },
}
