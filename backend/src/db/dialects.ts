import Sqlite from 'better-sqlite3'
import {
  CompiledQuery,
  PostgresDialect,
  SqliteDialect,
  type DatabaseConnection,
  type Dialect,
  type Driver,
} from 'kysely'
import pg from 'pg'
import type { Log } from '../core/backend'

/** Takes the write lock as a transaction begins, so that it waits for another process's. */
class ImmediateSqliteDialect extends SqliteDialect {
  override createDriver(): Driver {
    return Object.assign(super.createDriver(), {
      async beginTransaction(connection: DatabaseConnection) {
        await connection.executeQuery(CompiledQuery.raw('begin immediate'))
      },
    })
  }
}

export function sqliteDialect(path: string): Dialect {
  const database = new Sqlite(path)
  database.pragma('journal_mode = WAL')
  database.pragma('synchronous = FULL')
  database.pragma('foreign_keys = ON')
  return new ImmediateSqliteDialect({ database })
}

export function postgresDialect(connectionString: string, log: Log): Dialect {
  // Counts and bigint columns arrive as numbers, as they do from SQLite.
  const types = new pg.TypeOverrides()
  types.setTypeParser(pg.types.builtins.INT8, Number)
  const pool = new pg.Pool({ connectionString, types, connectionTimeoutMillis: 10_000 })
  // Unheard, a dropped connection would end the process. The pool opens another when it needs one.
  pool.on('connect', (client) => {
    client.on('error', (error) => log.error(`A database connection was lost. ${error.message}`))
  })
  pool.on('error', () => {})
  return new PostgresDialect({ pool })
}
