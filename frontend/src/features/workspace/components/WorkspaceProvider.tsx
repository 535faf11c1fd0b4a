import { useEffect, useMemo, useState, type ReactElement, type ReactNode } from 'react'
import { createStore, useStore } from 'zustand'
import { FormCountry } from '@/components/form'
import { DeviceWorkspaces, useAccount } from '@/services/account'
import { actorIn, type WorkspaceBasics } from '@/services/openWorkspace'
import { useDeviceSettings } from '@/stores/deviceSettings'
import {
  DeviceWorkspacesContext,
  useOpenState,
  useOpenWorkspaces,
} from '../hooks/useDeviceWorkspaces'
import { OpenWorkspaceContext, ShownWorkspaceContext } from '../hooks/useWorkspace'
import { useWorkspaceCaches } from '../hooks/useWorkspaceCaches'

const noBasics = createStore<WorkspaceBasics | null>(() => null)

function ActiveWorkspace({ children }: { children: ReactNode }): ReactElement {
  const activeKey = useAccount((account) => account.activeKey)
  const open = useOpenWorkspaces().find(({ key }) => key === activeKey) ?? null
  const basics = useStore(open?.basics ?? noBasics)
  const profileName = useDeviceSettings((settings) => settings.profile.name)
  const shown = useMemo(
    () =>
      open &&
      basics && { ...basics, open, actor: actorIn(open.link, basics.teammates, profileName) },
    [basics, open, profileName],
  )
  useWorkspaceCaches(useOpenState('open'))
  return (
    <OpenWorkspaceContext value={open}>
      <ShownWorkspaceContext value={shown}>
        <FormCountry value={shown?.workspace.country ?? 'US'}>{children}</FormCountry>
      </ShownWorkspaceContext>
    </OpenWorkspaceContext>
  )
}

/** Opens the device's workspaces and provides the active one. Its children never remount. */
export function WorkspaceProvider({ children }: { children: ReactNode }): ReactElement {
  const [device] = useState(() => new DeviceWorkspaces())
  useEffect(() => device.start(), [device])
  return (
    <DeviceWorkspacesContext value={device}>
      <ActiveWorkspace>{children}</ActiveWorkspace>
    </DeviceWorkspacesContext>
  )
}
