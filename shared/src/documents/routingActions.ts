import { dealAction } from '../actions/dealAction'
import type { Draft } from '../actions/draft'
import { refuse } from '../actions/refusal'
import type { Deal, SignatureStep } from '../records'
import type { OnDocument } from './actions'
import { statusFromSteps, stepsOf } from './routing'
import { renumber } from './rules'

interface OnStep {
  stepId: string
}

/** A status that was set by hand stands until the steps say something new. Void always stands. */
function followSteps(draft: Draft, before: Deal, documentId: string): void {
  const status = statusFromSteps(stepsOf(draft.deal(before.transaction.id), documentId))
  if (status === statusFromSteps(stepsOf(before, documentId))) return
  if (draft.get('document', documentId).status !== 'void')
    draft.update('document', documentId, { status })
}

export const addSigner = dealAction(
  (draft, deal, { documentId, personId }: OnDocument & { personId: string }) => {
    const steps = stepsOf(deal, documentId)
    if (steps.some((step) => step.personId === personId))
      refuse(`${draft.get('person', personId).name} is already a signer of this document.`)
    const { id } = draft.create('signatureStep', {
      transactionId: deal.transaction.id,
      documentId,
      personId,
      position: (steps.at(-1)?.position ?? 0) + 1,
      status: 'pending',
      at: null,
    })
    followSteps(draft, deal, documentId)
    return id
  },
  ({ personId }) => [personId],
)

export const markSigner = dealAction(
  (draft, deal, { stepId, status }: OnStep & Pick<SignatureStep, 'status'>) => {
    const step = draft.get('signatureStep', stepId)
    if (step.status === status) return
    const at = status === 'pending' ? null : draft.context.now
    draft.update('signatureStep', stepId, { status, at })
    followSteps(draft, deal, step.documentId)
  },
)

export const moveSigner = dealAction(
  (draft, deal, { stepId, position }: OnStep & Pick<SignatureStep, 'position'>) => {
    const step = draft.get('signatureStep', stepId)
    const steps = stepsOf(deal, step.documentId).filter(({ id }) => id !== stepId)
    steps.splice(Math.max(0, position - 1), 0, step)
    renumber(draft, steps)
  },
)

export const removeSigner = dealAction((draft, deal, { stepId }: OnStep) => {
  const { documentId } = draft.get('signatureStep', stepId)
  draft.remove('signatureStep', stepId)
  followSteps(draft, deal, documentId)
})
