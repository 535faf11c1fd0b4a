import type { Deal } from '../records'
import type { Draft } from './draft'
import type { Action, Scope } from './types'

export type InDeal<Input> = Input & { transactionId: string }
export type DealAction<Input, Result = void> = Action<InDeal<Input>, Result>

/** An action on one deal. `people` gives the ids of anyone whom the input newly links to it. */
export function dealAction<Input, Result = void>(
  apply: (draft: Draft, deal: Deal, input: Input) => Result,
  people?: (input: Input) => Scope['personIds'],
): DealAction<Input, Result> {
  return {
    scope: (input) => ({ transactionIds: [input.transactionId], personIds: people?.(input) }),
    apply: (draft, input) => apply(draft, draft.deal(input.transactionId), input),
  }
}
