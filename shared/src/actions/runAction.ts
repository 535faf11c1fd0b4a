import { entriesFor } from '../activity/entriesFor'
import { checklistRules } from '../checklists/rules'
import { deadlineRules } from '../deadlines/rules'
import { documentRules } from '../documents/rules'
import { inspectionRules } from '../inspection/rules'
import { repairRules } from '../repairs/rules'
import { checkRole } from '../roles'
import { stageRules } from '../stages/rules'
import { termsRules } from '../terms/rules'
import { Draft } from './draft'
import { Refusal } from './refusal'
import type { Action, ActionContext, DealRules, Outcome, Snapshot } from './types'

const dealRules: readonly DealRules[] = [
  termsRules,
  stageRules,
  deadlineRules,
  documentRules,
  inspectionRules,
  repairRules,
  checklistRules,
]

function settle(draft: Draft, transactionId: string): void {
  for (const rules of dealRules) rules.regenerate?.(draft, draft.deal(transactionId))
  const deal = draft.deal(transactionId)
  for (const rules of dealRules) rules.check?.(deal)
}

/** Works out what an action changes, with its Activity entries. It stores nothing. */
export function runAction<Input, Result>(
  action: Action<Input, Result>,
  snapshot: Snapshot,
  input: Input,
  context: ActionContext,
): Outcome<Result> {
  try {
    const draft = new Draft(snapshot, context)
    const result = action.apply(draft, input)
    for (const { id } of draft.all('transaction')) settle(draft, id)
    const { changes } = draft
    checkRole(context.actor, changes, snapshot.records.transaction)
    const actionId = context.newId()
    return { ok: true, result, actionId, changes, entries: entriesFor(draft, actionId) }
  } catch (error) {
    if (error instanceof Refusal) return { ok: false, refusal: error }
    throw error
  }
}
