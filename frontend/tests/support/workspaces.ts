import { createLocalWorkspace } from '@deal-workspace/shared'
import { openWorkspace } from '@/services/openWorkspace'
import { runOn } from '../sqlite/runOn'

/** A workspace on the phone's disk, with no screens above it. */
export async function openBareWorkspace(key: string, timeZone: string) {
  const open = await openWorkspace(key)

  const run = runOn(open.store)
  await run(createLocalWorkspace, { region: 'US', timeZone })
  return { ...open, run }
}

export type BareWorkspace = Awaited<ReturnType<typeof openBareWorkspace>>
