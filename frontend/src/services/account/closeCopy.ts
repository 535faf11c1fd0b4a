import { closeDatabase, deleteDatabase } from '@/database'
import { countUnsentWork } from '@/database/queries/unsentWork'
import { removeFileFolder } from '../files'
import type { OpenWorkspace } from '../openWorkspace'
import { withdrawCalendarEvents } from '../reminders'
import type { Fate } from './types'

/** What would be lost with this copy. */
export async function countWorkOnlyHere({ store, files }: OpenWorkspace): Promise<number> {
  return (await countUnsentWork(store.db)) + (await files.unsentKeys()).length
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
  await removeFileFolder(open.key)
  await deleteDatabase(open.key)
  return false
}
