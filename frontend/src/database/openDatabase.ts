import { Kysely } from 'kysely'
import { connect, deleteFile } from './connect'
import { expoDialect } from './expoDialect'
import { migrate } from './migrate'
import type { Database, Tables } from './schema'

const fileOf = (workspaceKey: string): string => `${workspaceKey}.db`

/** Opens a workspace's own SQLite file, brought up to this release's schema. */
export async function openDatabase(workspaceKey: string): Promise<Database> {
  const db = new Kysely<Tables>({ dialect: expoDialect(await connect(fileOf(workspaceKey))) })
  try {
    await migrate(db)
    return db
  } catch (error) {
    await db.destroy()
    throw error
  }
}

/** Waits for the transaction under way, if any. */
export function closeDatabase(db: Database): Promise<void> {
  return db.connection().execute(() => db.destroy())
}

/** The database must be closed first. */
export function deleteDatabase(workspaceKey: string): Promise<void> {
  return deleteFile(fileOf(workspaceKey))
}
