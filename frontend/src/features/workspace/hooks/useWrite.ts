import { Refusal, type Action, type Outcome } from '@deal-workspace/shared'
import { useCallback } from 'react'
import { messageOf, showProblem } from '@/components/ui'
import { useOpenWorkspace } from './useWorkspace'

export type Write = <Input, Result>(
  action: Action<Input, Result>,
  input: Input,
) => Promise<Outcome<Result>>

/** The write path for screens. It never throws: a failed write comes back as a refusal to show. */
export function useWrite(): Write {
  const { store } = useOpenWorkspace()
  return useCallback(
    async (action, input) => {
      try {
        return await store.write(action, input)
      } catch (error) {
        return {
          ok: false,
          refusal: new Refusal(
            `That could not be saved, and nothing was changed. (${messageOf(error)})`,
          ),
        }
      }
    },
    [store],
  )
}

/** An action for a button. A refusal is shown as a toast. Forms use `useActionForm`. */
export function useAction<Input, Result>(
  action: Action<Input, Result>,
): (input: Input) => Promise<Outcome<Result>> {
  const write = useWrite()
  return useCallback(
    async (input) => {
      const outcome = await write(action, input)
      if (!outcome.ok) showProblem(outcome.refusal.message)
      return outcome
    },
    [action, write],
  )
}
