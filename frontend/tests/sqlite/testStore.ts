import { createLocalWorkspace, timeOrderedId } from '@deal-workspace/shared'
import Sqlite from 'better-sqlite3'
import { Kysely, SqliteDialect } from 'kysely'
import { migrate } from '@/database/migrate'
import type { Tables } from '@/database/schema'
import { WorkspaceStore } from '@/database/workspaceStore'
import { runOn } from './runOn'

export const newTestId = () => timeOrderedId(Date.now(), crypto.getRandomValues(new Uint8Array(16)))

export function emptyDatabase(path = ':memory:') {
  const sqlite = new Sqlite(path)
  return { sqlite, db: new Kysely<Tables>({ dialect: new SqliteDialect({ database: sqlite }) }) }
}

/** The real write path over SQLite under Node. */
export async function openTestStore({
  path = ':memory:',
  now = () => new Date().toISOString(),
} = {}) {
  const { sqlite, db } = emptyDatabase(path)
  await migrate(db)
  const actor = { id: 'local', name: 'You', role: 'owner' } as const
  const store = new WorkspaceStore(db, () => ({ actor, now: now(), newId: newTestId }))

  const run = runOn(store)
  await run(createLocalWorkspace, { region: 'US', timeZone: 'America/Chicago' })
  return { sqlite, db, store, run }
}
