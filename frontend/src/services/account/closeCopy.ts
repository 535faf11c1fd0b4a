import { reminderTarget } from '@deal-workspace/shared'
import { closeDatabase, deleteDatabase } from '@/database'
import { countUnsentWork } from '@/database/queries/unsentWork'
import { removeFileFolder } from '../files'
import { notifier } from '../notifier'
import type { OpenWorkspace } from '../openWorkspace'
import { withdrawCalendarEvents } from '../reminders'
import { emptyOutbox } from '../sharing'
import type { WorkspaceCopy } from './types'

/** What would be lost with this copy. */
export async function countWorkOnlyHere({ store, files }: OpenWorkspace): Promise<number> {
  return (await countUnsentWork(store.db)) + (await files.unsentKeys()).length
}

/** Whether it holds records that the server may have lost. */
export function mayBeOnlyCopy({ basics }: OpenWorkspace, { isInDoubt }: WorkspaceCopy): boolean {
  return Boolean(isInDoubt && basics.getState())
}

/** Takes a copy out of use. Returns whether it stays on the device, for what the server may lack. */
export async function closeCopy(open: OpenWorkspace, copy: WorkspaceCopy): Promise<boolean> {
  const { db } = open.store
  try {
    await withdrawCalendarEvents(db)
    // What will not go must not keep the workspace's records on the device.
    await Promise.allSettled([
      notifier.dismiss((id) => reminderTarget(id).workspaceKey === open.key),
      emptyOutbox(),
    ])
    if (copy.fate === 'shelve' && (mayBeOnlyCopy(open, copy) || (await countWorkOnlyHere(open))))
      return true
  } finally {
    await closeDatabase(db)
  }
  await removeFileFolder(open.key)
  await deleteDatabase(open.key)
  return false
}
