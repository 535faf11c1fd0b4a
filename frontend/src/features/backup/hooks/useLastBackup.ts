import type { Instant } from '@deal-workspace/shared'
import AsyncStorage from '@react-native-async-storage/async-storage'
import { useQuery, useQueryClient } from '@tanstack/react-query'

const KEY = 'last-backup-at'

interface LastBackup {
  /** Null where there has been none, and undefined until that is known. */
  madeAt: Instant | null | undefined
  note(madeAt: Instant): Promise<void>
}

/** When the newest backup of this device's local workspace was made. */
export function useLastBackup(): LastBackup {
  const client = useQueryClient()
  const { data } = useQuery({ queryKey: [KEY], queryFn: () => AsyncStorage.getItem(KEY) })
  return {
    madeAt: data,
    async note(madeAt) {
      client.setQueryData([KEY], madeAt)
      // Losing the date must not report a finished backup or restore as failed.
      await AsyncStorage.setItem(KEY, madeAt).catch(() => undefined)
    },
  }
}
