import { ROWS_PER_PART, type BackupRow, type BackupTable } from '@deal-workspace/shared'
import { sql } from 'kysely'
import type { LooseRow } from '../rows'
import type { Database, Tables } from '../schema'
import { toBackupRow } from './backupRows'

/** A table's rows, a part at a time, in the order that screens list them. */
export async function* readBackupRows(
  db: Database,
  table: BackupTable,
): AsyncGenerator<BackupRow[]> {
  for (let after = 0; ;) {
    const { rows } = await sql<LooseRow & { rowid: number }>`
      SELECT rowid, * FROM ${sql.table(table)} WHERE rowid > ${after} ORDER BY rowid LIMIT ${ROWS_PER_PART}
    `.execute(db)
    const last = rows.at(-1)
    if (!last) return
    yield rows.map(({ rowid, ...row }) => toBackupRow(table, row))
    after = last.rowid
  }
}

export async function countRows(db: Database, tables: readonly (keyof Tables)[]): Promise<number> {
  const counts = tables.map((table) => sql`(SELECT count(*) FROM ${sql.table(table)})`)
  const { rows } = await sql<{ total: number }>`
    SELECT ${sql.join(counts, sql` + `)} AS total
  `.execute(db)
  return rows[0]?.total ?? 0
}
