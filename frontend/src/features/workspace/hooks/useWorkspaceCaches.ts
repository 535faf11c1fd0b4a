import { useQueryClient } from '@tanstack/react-query'
import { useEffect, useRef } from 'react'
import type { OpenWorkspace } from '@/services/openWorkspace'
import { forgetFormDrafts } from '@/stores/formDrafts'
import { refreshReads } from './useRead'

/** Keeps cached reads fresh while a workspace is open, and forgets its reads and drafts after. */
export function useWorkspaceCaches(workspaces: readonly OpenWorkspace[]): void {
  const client = useQueryClient()
  const followed = useRef(new Map<OpenWorkspace, () => void>())
  useEffect(() => {
    const stops = followed.current
    for (const [open, stop] of stops) {
      if (workspaces.includes(open)) continue
      stop()
      stops.delete(open)
      client.removeQueries({ queryKey: [open.key] })
      forgetFormDrafts(open.key)
    }
    for (const open of workspaces.filter((entry) => !stops.has(entry))) {
      const stop = open.store.onChange((touches) => refreshReads(client, open.key, touches))
      stops.set(open, stop)
    }
  }, [client, workspaces])
}
