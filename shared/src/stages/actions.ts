import { z } from 'zod'
import { dealAction, type DealAction } from '../actions/dealAction'
import type { Draft, Patch } from '../actions/draft'
import { refuse } from '../actions/refusal'
import { lineField, stageLabels, type Stage, type Transaction } from '../records'
import { typedText } from '../values'
import { stagesAhead } from './order'

function leaveStage(draft: Draft, transaction: Transaction, patch: Patch<'transaction'>): void {
  draft.update('transaction', transaction.id, {
    ...patch,
    earlierStages: [...transaction.earlierStages, transaction.stage],
    updatedAt: draft.context.now,
  })
}

export const advanceStage: DealAction<{ stage: Stage }> = dealAction(
  (draft, { transaction }, { stage }) => {
    if (!stagesAhead(transaction.stage).includes(stage)) {
      refuse(
        `This deal is at ${stageLabels[transaction.stage]}, and stages move only forward. Use Undo to go back.`,
      )
    }
    leaveStage(draft, transaction, { stage })
  },
)

export const cancellationForm = z.object({
  cancelReason: typedText(lineField, 'Say why the deal is cancelled.'),
})

export const cancelDeal: DealAction<{ cancelReason: string }> = dealAction(
  (draft, { transaction }, { cancelReason }) => {
    if (transaction.stage === 'cancelled') refuse('This deal is already cancelled.')
    leaveStage(draft, transaction, { stage: 'cancelled', cancelReason })
  },
)

export const undoStageChange: DealAction<unknown> = dealAction((draft, { transaction }) => {
  draft.update('transaction', transaction.id, {
    stage: transaction.earlierStages.at(-1) ?? refuse('There is no stage change to undo.'),
    earlierStages: transaction.earlierStages.slice(0, -1),
    cancelReason: null,
    updatedAt: draft.context.now,
  })
  draft.note(transaction.id, 'Undid the last stage change')
})
