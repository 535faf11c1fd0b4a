import { createContext, use, useMemo } from 'react'
import { useStore } from 'zustand'
import { useAccount, type DeviceWorkspaces, type OpenState } from '@/services/account'
import type { OpenWorkspace } from '@/services/openWorkspace'

export const DeviceWorkspacesContext = createContext<DeviceWorkspaces | null>(null)

export function useDeviceWorkspaces(): DeviceWorkspaces {
  const device = use(DeviceWorkspacesContext)
  if (!device) throw new Error('useDeviceWorkspaces needs a WorkspaceProvider.')
  return device
}

export function useOpenState<Key extends keyof OpenState>(key: Key): OpenState[Key] {
  return useStore(useDeviceWorkspaces().state, (state) => state[key])
}

/** The local workspace and, while the sign-in is good, the user's shared ones on this device. */
export function useOpenWorkspaces(): readonly OpenWorkspace[] {
  const open = useOpenState('open')
  const isExpired = useAccount(({ user }) => Boolean(user?.isExpired))
  return useMemo(() => (isExpired ? open.filter(({ link }) => !link) : open), [isExpired, open])
}
