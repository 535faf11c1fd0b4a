import { fileKeysOf, type Change, type RecordType } from '@deal-workspace/shared'

/** `sync` stands for the queue, awaited files and lost changes. */
export type Topic = RecordType | 'activityEntry' | 'member' | 'sync'

/** What a commit changed, as far as a listener needs to know. */
export interface Touch {
  type: Topic
  transactionId: string | null
  /** A stored file may no longer be needed. */
  releasesFile?: boolean
}

export const syncTouch: Touch = { type: 'sync', transactionId: null }

export function touchOf({ type, transactionId, before, after }: Change): Touch {
  const kept = fileKeysOf(type, after)
  const releasesFile = fileKeysOf(type, before).some((key) => !kept.includes(key))
  return { type, transactionId, releasesFile }
}
