import {
  fieldOf,
  recordKinds,
  recordTypes,
  type AnyRecord,
  type Person,
  type RecordOf,
  type RecordType,
} from '@deal-workspace/shared'
import { sql, type RawBuilder } from 'kysely'
import { z } from 'zod'
import { personLookups } from './personLookups'
import type { Database } from './schema'

interface Column {
  name: string
  form: 'plain' | 'boolean' | 'json'
}

function formOf(field: unknown): Column['form'] {
  if (field instanceof z.ZodNullable) return formOf(field.unwrap())
  if (field instanceof z.ZodBoolean) return 'boolean'
  return field instanceof z.ZodArray || field instanceof z.ZodObject ? 'json' : 'plain'
}

export const columnsOf = Object.fromEntries(
  recordTypes.map((type) => [
    type,
    Object.entries(recordKinds[type].schema.shape).map(([name, field]) => ({
      name,
      form: formOf(field),
    })),
  ]),
) as Record<RecordType, Column[]>

export type LooseRow = Record<string, unknown>

export function toRow(type: RecordType, record: AnyRecord): LooseRow {
  const row: LooseRow = type === 'person' ? { ...personLookups(record as Person) } : {}
  for (const { name, form } of columnsOf[type]) {
    const value = fieldOf(record, name)
    row[name] =
      value === null || form === 'plain'
        ? value
        : form === 'json'
          ? JSON.stringify(value)
          : Number(value)
  }
  return row
}

export function fromRow<Type extends RecordType>(type: Type, row: LooseRow): RecordOf<Type> {
  const record: LooseRow = {}
  for (const { name, form } of columnsOf[type]) {
    const value = row[name]
    record[name] =
      value === null || form === 'plain'
        ? value
        : form === 'json'
          ? JSON.parse(value as string)
          : value === 1
  }
  return record as RecordOf<Type>
}

/** A list for `IN` as one parameter, so that its length never meets SQLite's parameter limit. */
export function listOf(values: readonly string[]): RawBuilder<string> {
  return sql`(SELECT value FROM json_each(${JSON.stringify(values)}))`
}

/**
 * Inserts rows in one statement, or updates those whose `key` is there and that differ. They travel
 * as one JSON parameter, which costs a single call across the native bridge however many there are.
 */
export async function upsertRows(
  db: Database,
  table: string,
  rows: readonly object[],
  key = 'id',
): Promise<void> {
  const names = Object.keys(rows[0] ?? {})
  if (names.length === 0) return
  const values = rows.map((row) => names.map((name) => (row as LooseRow)[name]))
  const stored = sql.raw(names.map((name) => `"${name}"`).join())
  const given = sql.raw(names.map((name) => `excluded."${name}"`).join())
  // Held as JSONB, a row is parsed once and not for each of its columns.
  await sql`
    WITH batch AS MATERIALIZED (SELECT jsonb(value) AS row FROM json_each(${JSON.stringify(values)}))
    INSERT INTO ${sql.table(table)} (${stored})
    SELECT ${sql.raw(names.map((_, position) => `row ->> ${position}`).join())} FROM batch WHERE true
    ON CONFLICT (${sql.ref(key)}) DO UPDATE SET (${stored}) = (${given}) WHERE (${stored}) IS NOT (${given})
  `.execute(db)
}
