import type { Selectable } from 'kysely'
import type { Database, Tables } from '../schema'

export type SyncState = Selectable<Tables['syncState']> & {
  /** Queued actions that the server has not answered. */
  unanswered: number
  /** Whether anything waits for a pull to settle it. */
  isUnsettled: boolean
}

export async function readSyncState(db: Database): Promise<SyncState> {
  const { queued, staged, unanswered, ...state } = await db
    .selectFrom('syncState')
    .selectAll()
    .select(({ exists, selectFrom }) => [
      exists(selectFrom('queuedAction').select('id')).as('queued'),
      exists(selectFrom('incomingPage').select('position')).as('staged'),
      selectFrom('queuedAction')
        .select(({ fn }) => fn.countAll<number>().as('count'))
        .where('status', 'is', null)
        .as('unanswered'),
    ])
    .executeTakeFirstOrThrow()
  return { ...state, unanswered: unanswered ?? 0, isUnsettled: Boolean(queued || staged) }
}

export async function updateSyncState(
  db: Database,
  values: Partial<Tables['syncState']>,
): Promise<void> {
  await db.updateTable('syncState').set(values).execute()
}
