import type { Action } from '@deal-workspace/shared'
import type { WorkspaceStore } from '@/database/workspaceStore'

/** Gives a function that writes an action and returns its result, or throws its refusal. */
export function runOn(store: WorkspaceStore) {
  return async <Input, Result>(action: Action<Input, Result>, input: Input) => {
    const outcome = await store.write(action, input)
    if (!outcome.ok) throw outcome.refusal
    return outcome.result
  }
}
