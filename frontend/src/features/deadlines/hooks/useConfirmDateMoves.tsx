import { withDateMoves, type Action, type Outcome } from '@deal-workspace/shared'
import { useCallback } from 'react'
import { showProblem, useSheets } from '@/components/ui'
import { useOpenWorkspace, useWrite } from '@/features/workspace'
import { DateMovesSheet } from '../components/DateMovesSheet'

type ConfirmDateMoves = <Input, Result>(
  action: Action<Input, Result>,
  input: Input,
  /** A deadline whose own move the user can already see, and is not asked about again. */
  shownDeadlineId?: string,
) => Promise<boolean>

/** Previews an action and, where it affects an open deadline's date, shows old → new and asks. */
export function useConfirmDateMoves(): ConfirmDateMoves {
  const { store } = useOpenWorkspace()
  const sheets = useSheets()
  return useCallback(
    async (action, input, shownDeadlineId) => {
      // A refusal or a failed read is left to the write that follows, which reports it.
      const preview = await store.preview(withDateMoves(action), input).catch(() => null)
      const moves = preview?.ok ? preview.result : []
      if (!moves.some(({ isOpen, deadlineId }) => isOpen && deadlineId !== shownDeadlineId)) {
        return true
      }
      const namesDeals = !action.scope(input).transactionIds
      return new Promise((answer) =>
        sheets.open(<DateMovesSheet moves={moves} namesDeals={namesDeals} onAnswer={answer} />),
      )
    },
    [sheets, store],
  )
}

type ConfirmedWrite = <Input, Result>(
  action: Action<Input, Result>,
  input: Input,
) => Promise<Outcome<Result> | null>

/** For a button whose action may move dates. Null where the user backed out. */
export function useConfirmedWrite(): ConfirmedWrite {
  const confirm = useConfirmDateMoves()
  const write = useWrite()
  return async (action, input) => {
    if (!(await confirm(action, input))) return null
    const outcome = await write(action, input)
    if (!outcome.ok) showProblem(outcome.refusal.message)
    return outcome
  }
}
