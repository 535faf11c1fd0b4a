import { Kysely } from 'kysely'
import { connect } from './connect'
import { expoDialect } from './expoDialect'
import { migrate } from './migrate'
import type { Database, Tables } from './schema'

/** Opens a workspace's own SQLite file, brought up to this release's schema. */
export async function openDatabase(workspaceKey: string): Promise<Database> {
  const db = new Kysely<Tables>({ dialect: expoDialect(await connect(`${workspaceKey}.db`)) })
  try {
    await migrate(db)
    return db
  } catch (error) {
    await db.destroy()
    throw error
  }
}
