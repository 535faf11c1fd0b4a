export function index(table: string, ...columns: string[]): string {
  const name = [table, ...columns].join('_').replace(/\W+/g, '_')
  return `CREATE INDEX ${name} ON "${table}" (${columns.join(', ')})`
}

interface ForeignKey {
  to: string
  optional?: true
}

/**
 * A record's table, with an index on each foreign key. Keys are checked at commit, so an action's
 * rows can be written in any order.
 */
export function recordTable(
  name: string,
  foreignKeys: Record<string, ForeignKey>,
  columns: string[],
): string[] {
  const keyColumns = Object.entries(foreignKeys).map(
    ([column, { to, optional }]) =>
      `${column} TEXT ${optional ? '' : 'NOT NULL'} REFERENCES "${to}" (id) DEFERRABLE INITIALLY DEFERRED`,
  )
  const common = [
    'id TEXT PRIMARY KEY NOT NULL',
    'version INTEGER NOT NULL',
    'writtenBy TEXT NOT NULL',
  ]
  return [
    `CREATE TABLE "${name}" (${[...common, ...keyColumns, ...columns].join(', ')}) STRICT`,
    ...Object.entries(foreignKeys).map(
      ([column, { optional }]) =>
        `${index(name, column)}${optional ? ` WHERE ${column} IS NOT NULL` : ''}`,
    ),
  ]
}

export function dealTable(
  name: string,
  foreignKeys: Record<string, ForeignKey>,
  columns: string[],
): string[] {
  return recordTable(name, { transactionId: { to: 'transaction' }, ...foreignKeys }, columns)
}
