import { awaitedFileKeys, pendingIds } from '@/database/queries/syncQueue'
import { useRead } from '@/features/workspace'
import { useSyncHealth } from './useSync'

/** Whether an action, a record or anything in a deal is waiting for the server. */
export function useIsPending(id: string): boolean {
  const isDelayed = useSyncHealth((health) => health.isDelayed)
  const { data } = useRead({ key: ['pendingIds', isDelayed], reads: ['sync'] }, async ({ db }) =>
    isDelayed ? pendingIds(db) : null,
  )
  return data?.has(id) ?? false
}

/** Whether the server still lacks this file. */
export function useIsUploading(fileKey: string): boolean {
  const { data } = useRead(
    { key: ['awaitedFiles'], reads: ['sync'] },
    async ({ db, isShared }) => new Set(isShared ? await awaitedFileKeys(db) : []),
  )
  return data?.has(fileKey) ?? false
}
