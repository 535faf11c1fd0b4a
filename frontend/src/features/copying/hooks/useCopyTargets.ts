import { mayEdit, type Workspace } from '@deal-workspace/shared'
import { useOpenWorkspaces } from '@/features/workspace'
import type { OpenWorkspace } from '@/services/openWorkspace'

export interface CopyTarget {
  open: OpenWorkspace
  workspace: Workspace
}

/** The shared workspaces on this device in which the user may start a deal. */
export function useCopyTargets(): CopyTarget[] {
  return useOpenWorkspaces().flatMap((open) => {
    const workspace = open.basics.getState()?.workspace
    const isTarget = workspace?.kind === 'shared' && mayEdit(open.store.newContext().actor)
    return isTarget ? { open, workspace } : []
  })
}
