import { recordKinds, recordTypes } from '@deal-workspace/shared'
import { sql } from 'kysely'
import { listOf } from '../rows'
import type { Database } from '../schema'

const fileColumns = [
  ...recordTypes.flatMap((type) =>
    (recordKinds[type].fileFields ?? []).map((field) => ({ table: type, field })),
  ),
  ...['scanPage', 'awaitedFile', 'lostChange', 'activityEntry'].map((table) => ({
    table,
    field: 'fileKey',
  })),
]

/** Those of `keys` that nothing in the database refers to. */
export async function unusedFileKeys(db: Database, keys: readonly string[]): Promise<string[]> {
  const unused = fileColumns.map(
    ({ table, field }) =>
      sql`NOT EXISTS (SELECT 1 FROM ${sql.table(table)} WHERE ${sql.ref(field)} = candidate.value)`,
  )
  const { rows } = await sql<{ value: string }>`
    SELECT value FROM ${listOf(keys)} AS candidate WHERE ${sql.join(unused, sql` AND `)}
  `.execute(db)
  return rows.map(({ value }) => value)
}
