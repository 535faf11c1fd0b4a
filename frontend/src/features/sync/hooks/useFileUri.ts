import { useQuery, type UseQueryResult } from '@tanstack/react-query'
import { useEffect, useEffectEvent } from 'react'
import { awaitedFileKeys } from '@/database/queries/syncQueue'
import { useOpenWorkspace } from '@/features/workspace'
import { FileUnavailable } from '@/services/files'
import { syncLoopOf } from '@/services/syncing'

/** An address that an image or a viewer can load, once the file is on this device. */
export function useFileUri(fileKey: string): UseQueryResult<string> {
  const open = useOpenWorkspace()
  // It is no `useRead`, since a write waits for those and must never wait for a download.
  const query = useQuery({
    queryKey: ['fileUri', open.key, fileKey],
    queryFn: () => open.files.uri(fileKey),
    // The address dies with the file, which may be deleted and imported again.
    gcTime: 0,
  })

  const obstacle = query.error instanceof FileUnavailable ? query.error.obstacle : null
  const tryAgain = useEffectEvent(async () => {
    const isDue =
      obstacle === 'unreachable' || !(await awaitedFileKeys(open.store.db)).includes(fileKey)
    if (isDue) await query.refetch()
  })
  useEffect(() => {
    if (obstacle === null || obstacle === 'damaged') return
    return syncLoopOf(open)?.onSynced(() => void tryAgain().catch(() => undefined))
  }, [obstacle, open])
  return query
}
