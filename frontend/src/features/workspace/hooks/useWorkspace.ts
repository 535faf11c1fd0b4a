import type { Actor, HolidayOverride, Workspace } from '@deal-workspace/shared'
import { createContext, use } from 'react'
import type { OpenWorkspace } from '@/services/openWorkspace'
import { useDeviceSettings } from '@/stores/deviceSettings'

export interface WorkspaceRecords {
  workspace: Workspace
  holidayOverrides: readonly HolidayOverride[]
}

export const OpenWorkspaceContext = createContext<OpenWorkspace | null>(null)
export const WorkspaceRecordsContext = createContext<WorkspaceRecords | null>(null)

/** The workspace's database and files. */
export function useOpenWorkspace(): OpenWorkspace {
  const open = use(OpenWorkspaceContext)
  if (!open) throw new Error('No workspace is open.')
  return open
}

export function useWorkspace(): WorkspaceRecords {
  const records = use(WorkspaceRecordsContext)
  if (!records) throw new Error('No workspace is set up.')
  return records
}

/** Whoever holds the device owns its local workspace. */
export function localActor(name: string | null): Actor {
  return { id: 'local', name: name ?? 'You', role: 'owner' }
}

export function useActor(): Actor {
  return localActor(useDeviceSettings((settings) => settings.profile.name))
}
