import type { RecordSet } from '@deal-workspace/shared'
import type { Read } from '@/features/workspace'

export function dealRead(transactionId: string): Read<RecordSet> {
  return [
    { key: ['deal', transactionId], transactionId },
    (store) => store.read({ transactionIds: [transactionId] }),
  ]
}
