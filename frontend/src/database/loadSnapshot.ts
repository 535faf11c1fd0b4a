import {
  linkFields,
  recordSetOf,
  recordTypes,
  type RecordType,
  type Scope,
  type Snapshot,
  type Tombstone,
} from '@deal-workspace/shared'
import { sql, type RawBuilder } from 'kysely'
import { columnsOf, fromRow, listOf, type LooseRow } from './rows'
import type { Database, Row } from './schema'

type Sql = RawBuilder<unknown>

const personLinks = linkFields.filter((link) => link.to === 'person')
const union = (parts: Sql[]): Sql => sql.join(parts, sql` UNION `)
const idsIn = (ids: readonly (string | null | undefined)[]): Sql =>
  listOf(ids.filter((id) => typeof id === 'string'))

function transactionsIn({
  transactionIds = [],
  propertyId,
  linkedPerson,
  countedDeadlines,
}: Scope): Sql {
  const parts: Sql[] = [sql`SELECT value FROM ${listOf(transactionIds)}`]
  if (propertyId) parts.push(sql`SELECT id FROM "transaction" WHERE propertyId = ${propertyId}`)
  if (countedDeadlines)
    parts.push(sql`SELECT transactionId FROM deadline WHERE status = 'open' AND anchor IS NOT NULL`)
  if (linkedPerson) {
    for (const { from, field } of personLinks) {
      parts.push(sql`SELECT * FROM (
        SELECT DISTINCT transactionId FROM ${sql.table(from)}
        WHERE ${sql.ref(field)} = ${linkedPerson.id} LIMIT ${linkedPerson.limit}
      )`)
    }
  }
  return union(parts)
}

function conditionFor(type: RecordType, scope: Scope): Sql {
  switch (type) {
    case 'workspace':
    case 'holidayOverride':
      return sql`true`
    case 'transaction':
      return sql`id IN scoped`
    case 'property':
      return sql`id IN (SELECT propertyId FROM "transaction" WHERE id IN scoped UNION SELECT ${scope.propertyId ?? null})`
    case 'person':
      return sql`id IN (${union([
        sql`SELECT value FROM ${idsIn([...(scope.personIds ?? []), scope.linkedPerson?.id])}`,
        ...personLinks.map(
          ({ from, field }) =>
            sql`SELECT ${sql.ref(field)} FROM ${sql.table(from)} WHERE transactionId IN scoped`,
        ),
      ])})`
    default:
      return sql`transactionId IN scoped`
  }
}

function rowsAsJson(table: string, columns: readonly string[], condition: Sql): Sql {
  const pairs = sql.raw(columns.map((name) => `'${name}', "${name}"`).join())
  return sql`(SELECT json_group_array(json_object(${pairs}) ORDER BY rowid) FROM ${sql.table(table)} WHERE ${condition}) AS ${sql.ref(table)}`
}

/**
 * Reads a scope's records, oldest first, in one query: each further one would be another trip
 * across the native bridge. `types` leaves the others empty.
 */
export async function loadSnapshot(
  db: Database,
  scope: Scope,
  types: readonly RecordType[] = recordTypes,
): Promise<Snapshot> {
  const namedIds = idsIn([scope.propertyId, ...(scope.personIds ?? [])])
  const selections = [
    ...types.map((type) =>
      rowsAsJson(
        type,
        columnsOf[type].map(({ name }) => name),
        conditionFor(type, scope),
      ),
    ),
    rowsAsJson(
      'tombstone',
      ['id', 'type', 'transactionId', 'version', 'dismissed'],
      sql`transactionId IN scoped OR type = 'holidayOverride' OR id IN ${namedIds}`,
    ),
  ]
  const { rows } = await sql<Record<string, string>>`
    WITH scoped (id) AS MATERIALIZED (${transactionsIn(scope)}) SELECT ${sql.join(selections)}
  `.execute(db)
  const rowsOf = <Shape = LooseRow>(table: string): Shape[] =>
    JSON.parse(rows[0]?.[table] ?? '[]') as Shape[]

  return {
    records: recordSetOf((type) => rowsOf(type).map((row) => fromRow(type, row))),
    tombstones: rowsOf<Row<Tombstone>>('tombstone').map((row) => ({
      ...row,
      dismissed: row.dismissed === 1,
    })),
  }
}
