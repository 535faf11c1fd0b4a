import { dealFrom, recordTypes, type Role, type SyncTransport } from '@deal-workspace/shared'
import { migrate } from '@/database/migrate'
import { WorkspaceStore } from '@/database/workspaceStore'
import { Api } from '@/services/api/api'
import { syncOnce } from '@/services/sync/syncOnce'
import { runOn } from '../../../frontend/tests/sqlite/runOn'
import { emptyDatabase, newTestId } from '../../../frontend/tests/sqlite/testStore'
import type { TestUser } from '../support'

export type Device = Awaited<ReturnType<typeof openDevice>>

export interface Seat {
  url: string
  workspaceId: string
  user: TestUser
  /** The role that the device believes that it has. */
  role: Role
}

/** The app's own store, API client and sync, on SQLite under Node. */
export async function openDevice(
  { url, workspaceId, user, role }: Seat,
  path = ':memory:',
  newId = newTestId,
) {
  const { sqlite, db } = emptyDatabase(path)
  sqlite.exec('PRAGMA journal_mode = WAL; PRAGMA synchronous = FULL')
  await migrate(db)
  const actor = { id: user.id, name: user.name, role }
  const newContext = () => ({ actor, now: new Date().toISOString(), newId })
  const store = new WorkspaceStore(db, newContext, true)
  const transport = new Api(url, { authorization: () => `Bearer ${user.token}` }).sync
  const all = (query: string) => sqlite.prepare(query).all() as Record<string, unknown>[]

  return {
    user,
    actor,
    sqlite,
    store,
    transport,
    all,
    sync: (through: Partial<SyncTransport> = {}, setbacks = 0) =>
      syncOnce(store, { ...transport, ...through }, workspaceId, setbacks),
    run: runOn(store),
    deal: async (id: string) => dealFrom(await store.read({ transactionIds: [id] }))!,
    /** All that devices in step must agree on, in the order that they list it. */
    contents: () =>
      Object.fromEntries([
        ...[...recordTypes, 'activityEntry'].map((table) => [
          table,
          all(`SELECT * FROM "${table}" ORDER BY rowid`),
        ]),
        ...['tombstone', 'dealCard', 'member'].map((table) => [
          table,
          all(`SELECT * FROM "${table}" ORDER BY 1`),
        ]),
      ]),
  }
}
