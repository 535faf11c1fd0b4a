import { createLocalWorkspace, type Action } from '@deal-workspace/shared'
import { openWorkspace } from '@/services/openWorkspace'

/** A workspace on the phone's disk, with no screens above it. */
export async function openBareWorkspace(key: string, timeZone: string) {
  const open = await openWorkspace(key)

  /** Throws the refusal, where there is one. */
  async function run<Input, Result>(action: Action<Input, Result>, input: Input) {
    const outcome = await open.store.write(action, input)
    if (!outcome.ok) throw outcome.refusal
    return outcome.result
  }
  await run(createLocalWorkspace, { region: 'US', timeZone })
  return { ...open, run }
}

export type BareWorkspace = Awaited<ReturnType<typeof openBareWorkspace>>
