import type { Actor, Teammate } from '@deal-workspace/shared'
import { createContext, use } from 'react'
import type { OpenWorkspace, WorkspaceBasics } from '@/services/openWorkspace'

export interface ShownWorkspace extends WorkspaceBasics {
  open: OpenWorkspace
  actor: Actor
}

export const OpenWorkspaceContext = createContext<OpenWorkspace | null>(null)
export const ShownWorkspaceContext = createContext<ShownWorkspace | null>(null)

/** The workspace's database and files. */
export function useOpenWorkspace(): OpenWorkspace {
  const open = use(OpenWorkspaceContext)
  if (!open) throw new Error('No workspace is open.')
  return open
}

/** For what is also mounted before any workspace is ready, as on the sign-in screen. */
export function useShownWorkspace(): ShownWorkspace | null {
  return use(ShownWorkspaceContext)
}

export function useWorkspace(): ShownWorkspace {
  const shown = useShownWorkspace()
  if (!shown) throw new Error('No workspace is set up.')
  return shown
}

export function useActor(): Actor {
  return useWorkspace().actor
}

/** Everyone who is or was in the workspace, by name. The local workspace has nobody. */
export function useTeammates(): readonly Teammate[] {
  return useWorkspace().teammates
}
