import type { SQLiteBindValue, SQLiteDatabase, SQLiteStatement } from 'expo-sqlite'

const MOST_KEPT = 100
// A statement holds on to its last values, so one that carried a large batch is not kept.
const LONGEST_VALUE_KEPT = 50_000

/** Runs queries one at a time, and keeps recent ones prepared: that saves two trips across the bridge each. */
export class PreparedStatements {
  /** The least recently used comes first. */
  private readonly kept = new Map<string, SQLiteStatement>()

  constructor(private readonly sqlite: SQLiteDatabase) {}

  async all<Row>(sql: string, values: SQLiteBindValue[]): Promise<Row[]> {
    const statement = this.kept.get(sql) ?? (await this.sqlite.prepareAsync(sql))
    this.kept.delete(sql)
    let isWorthKeeping = false
    try {
      const rows = await (await statement.executeAsync<Row>(values)).getAllAsync()
      isWorthKeeping = values.every((value) => String(value).length <= LONGEST_VALUE_KEPT)
      return rows
    } finally {
      // After a failure, finalizing is what throws SQLite's own message.
      if (isWorthKeeping) this.kept.set(sql, statement)
      else await statement.finalizeAsync()
      await this.keepOnly(MOST_KEPT)
    }
  }

  async keepOnly(count: number): Promise<void> {
    for (const [sql, statement] of this.kept) {
      if (this.kept.size <= count) return
      this.kept.delete(sql)
      await statement.finalizeAsync()
    }
  }
}
