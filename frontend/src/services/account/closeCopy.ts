import { closeDatabase, deleteDatabase } from '@/database'
import { countUnsentWork } from '@/database/queries/unsentWork'
import type { OpenWorkspace } from '../openWorkspace'
import { withdrawCalendarEvents } from '../reminders'
import type { Fate } from './types'

/** What would be lost with this copy. */
export function countWorkOnlyHere({ store }: OpenWorkspace): Promise<number> {
  return countUnsentWork(store.db)
}

/** Takes a copy out of use. Returns whether it stays on the device, for its unsent work. */
export async function closeCopy(open: OpenWorkspace, fate: Fate): Promise<boolean> {
  const { db } = open.store
  try {
    await withdrawCalendarEvents(db)
    if (fate === 'shelve' && (await countWorkOnlyHere(open)) > 0) return true
  } finally {
    await closeDatabase(db)
  }
  await deleteDatabase(open.key)
  return false
}
