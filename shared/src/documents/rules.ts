import { refuse } from '../actions/refusal'
import type { DealRules } from '../actions/types'

export const documentRules: DealRules = {
  check({ signatureSteps }) {
    if (signatureSteps.some(({ status, at }) => (status === 'pending') !== (at === null)))
      refuse('A signer who is marked sent, signed or declined needs the time of it.')
  },
}
