import { Kysely } from 'kysely'
import type { Log } from '../core/backend'
import type { DatabaseAddress } from '../core/config'
import { postgresDialect, sqliteDialect } from './dialects'
import { migrate } from './migrate'
import type { Db } from './tables'

export async function openDatabase(address: DatabaseAddress, log: Log): Promise<Db> {
  const db: Db = new Kysely({
    dialect:
      'postgresUrl' in address
        ? postgresDialect(address.postgresUrl, log)
        : sqliteDialect(address.sqlitePath),
  })
  try {
    await migrate(db)
    return db
  } catch (error) {
    await db.destroy()
    throw error
  }
}
