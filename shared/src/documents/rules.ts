import type { Draft } from '../actions/draft'
import { refuse } from '../actions/refusal'
import type { DealRules } from '../actions/types'
import type { SignatureStep } from '../records'
import { stepsOf } from './routing'

export function renumber(draft: Draft, steps: readonly SignatureStep[]): void {
  steps.forEach(({ id }, index) => draft.update('signatureStep', id, { position: index + 1 }))
}

export const documentRules: DealRules = {
  // Closes the gap that a removed signer leaves, and parts two that teammates put in one place.
  regenerate(draft, deal) {
    for (const documentId of new Set(deal.signatureSteps.map((step) => step.documentId)))
      renumber(draft, stepsOf(deal, documentId))
  },
  check({ signatureSteps }) {
    if (signatureSteps.some(({ status, at }) => (status === 'pending') !== (at === null)))
      refuse('A signer who is marked sent, signed or declined needs the time of it.')
  },
}
