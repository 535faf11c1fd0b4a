import { searchWords } from '@deal-workspace/shared'
import { sql, type RawBuilder, type SqlBool } from 'kysely'

/** True where a row's `searchText` holds every word of the query. No character is a wildcard. */
export function matchesSearch(query: string): RawBuilder<SqlBool> {
  const tests = searchWords(query).map((word) => sql`instr(searchText, ${word}) > 0`)
  return sql`(${sql.join([sql`true`, ...tests], sql` AND `)})`
}
