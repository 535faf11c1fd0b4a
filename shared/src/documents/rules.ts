import type { Draft } from '../actions/draft'
import { refuse } from '../actions/refusal'
import type { DealRules } from '../actions/types'
import type { SignatureStep } from '../records'
import { stepsByDocument } from './routing'

export function renumber(draft: Draft, steps: readonly SignatureStep[]): void {
  steps.forEach(({ id }, index) => draft.update('signatureStep', id, { position: index + 1 }))
}

export const documentRules: DealRules = {
  // Closes the gap that a removed signer leaves, and parts two that teammates put in one place.
  regenerate(draft, deal) {
    for (const steps of stepsByDocument(deal).values()) renumber(draft, steps)
  },
  check({ signatureSteps }) {
    if (signatureSteps.some(({ status, at }) => (status === 'pending') !== (at === null)))
      refuse('A signer who is marked sent, signed or declined needs the time of it.')
  },
}
