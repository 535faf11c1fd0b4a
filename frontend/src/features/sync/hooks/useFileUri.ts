import { useQuery, type UseQueryResult } from '@tanstack/react-query'
import { useEffect, useEffectEvent } from 'react'
import { useOpenWorkspace } from '@/features/workspace'
import { useIsUploading } from './usePending'
import { useSyncHealth } from './useSync'

/** An address that an image or a viewer can load, once the file is on this device. */
export function useFileUri(fileKey: string): UseQueryResult<string> {
  const { key, files } = useOpenWorkspace()
  const isUploading = useIsUploading(fileKey)
  const isInTouch = useSyncHealth(({ problem }) => problem === null)
  // It is no `useRead`, since a write waits for those and must never wait for a download.
  const query = useQuery({
    queryKey: ['fileUri', key, fileKey],
    queryFn: () => files.uri(fileKey),
    // The address dies with the file, which may be deleted and imported again.
    gcTime: 0,
  })

  const tryAgain = useEffectEvent(() => query.isError && void query.refetch())
  useEffect(() => {
    tryAgain()
  }, [isUploading, isInTouch])
  return query
}
