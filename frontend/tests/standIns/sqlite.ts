import { unlinkSync } from 'node:fs'
import type BetterSqlite3 from 'better-sqlite3'
import { documentsPath } from '../support/disk'

declare const BetterSqlite: typeof BetterSqlite3

const connections = new Set<BetterSqlite3.Database>()

/** Every connection goes, as when the app is killed. An open transaction is lost. */
export function closeDatabases() {
  for (const connection of connections) connection.close()
  connections.clear()
}

class NativeDatabase {
  readonly connection: BetterSqlite3.Database

  constructor(path: string) {
    this.connection = new BetterSqlite(path)
    // SQLite's own default, which better-sqlite3 changes.
    this.connection.pragma('foreign_keys = OFF')
    connections.add(this.connection)
  }

  /** A killed app runs no more code, so a call from one never answers. */
  call<Result>(work: () => Result) {
    return new Promise<Result>((resolve, reject) => {
      if (!connections.has(this.connection)) return
      try {
        resolve(work())
      } catch (error) {
        reject(new Error((error as Error).message))
      }
    })
  }

  initAsync = async () => undefined
  isInTransactionAsync = () => this.call(() => this.connection.inTransaction)
  execAsync = (source: string) => this.call(() => void this.connection.exec(source))
  closeAsync = () => this.call(() => void this.connection.close())
  prepareAsync = (statement: NativeStatement, source: string) =>
    this.call(() => void (statement.prepared = this.connection.prepare(source)))
}

class NativeStatement {
  prepared!: BetterSqlite3.Statement
  private rows: unknown[][] = []

  runAsync(database: NativeDatabase, primitives: object, blobs: object) {
    // better-sqlite3 binds every number as a real, where the phones bind a whole one as an integer.
    const values = Object.values({ ...primitives, ...blobs }).map((value) =>
      Number.isInteger(value) ? BigInt(value as number) : value,
    )
    return database.call(() => {
      if (!this.prepared.reader) {
        const { changes, lastInsertRowid } = this.prepared.run(values)
        return { changes, lastInsertRowId: lastInsertRowid, firstRowValues: [] }
      }
      this.rows = this.prepared.raw().all(values) as unknown[][]
      return { changes: 0, lastInsertRowId: 0, firstRowValues: this.rows.shift() ?? [] }
    })
  }

  stepAsync = async () => this.rows.shift() ?? null
  getAllAsync = async () => this.rows.splice(0)
  getColumnNamesAsync = async () =>
    this.prepared.reader ? this.prepared.columns().map(({ name }) => name) : []
  finalizeAsync = async () => undefined
}

/** As on the phones, it throws where the database is open or missing. */
async function deleteDatabaseAsync(path: string) {
  if ([...connections].some(({ name, open }) => open && name === path))
    throw new Error(`Unable to delete database ${path} that is currently open`)
  unlinkSync(path)
}

const mockModule = {
  deleteDatabaseAsync,
  NativeDatabase,
  NativeStatement,
  ensureDatabasePathExistsAsync: async () => undefined,
  get defaultDatabaseDirectory() {
    return documentsPath()
  },
}

export { mockModule as nativeSqlite }

jest.mock('../../../node_modules/expo-sqlite/build/ExpoSQLite', () => mockModule)
jest.mock('../../../node_modules/expo-sqlite/build/SQLiteDevToolsClient', () => ({
  registerDatabaseForDevToolsAsync: () => undefined,
  unregisterDatabaseForDevToolsAsync: () => undefined,
}))

afterEach(closeDatabases)
