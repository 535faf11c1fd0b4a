import { useEffect } from 'react'
import { createStore, useStore } from 'zustand'
import { useOpenWorkspace, useOpenWorkspaces } from '@/features/workspace'
import { discardWorkspace, noteSyncOutcome } from '@/services/account'
import { healthy, keepInSync, syncLoopOf, type SyncHealth } from '@/services/syncing'

const localHealth = createStore(() => healthy)

/** Syncs every shared workspace on the device for as long as it is mounted. */
export function useSyncLoops(): void {
  const workspaces = useOpenWorkspaces()
  useEffect(() => {
    const stops = workspaces.map((open) =>
      keepInSync(open, {
        onOutcome: (hasSynced) => void noteSyncOutcome(open.key, hasSynced),
        onRemoved: () => void discardWorkspace(open.key),
      }),
    )
    return () => stops.forEach((stop) => stop())
  }, [workspaces])
}

export function useSyncHealth<Value>(select: (health: SyncHealth) => Value): Value {
  return useStore(syncLoopOf(useOpenWorkspace())?.health ?? localHealth, select)
}

export function useSyncNow(): () => Promise<void> {
  const loop = syncLoopOf(useOpenWorkspace())
  return async () => loop?.syncNow()
}
