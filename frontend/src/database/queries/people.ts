import type { Person } from '@deal-workspace/shared'
import { fromRow } from '../rows'
import type { Database } from '../schema'
import { matchesSearch } from './search'

export async function listPeople(db: Database, search: string, limit: number): Promise<Person[]> {
  const rows = await db
    .selectFrom('person')
    .selectAll()
    .where(matchesSearch(search))
    .orderBy('searchText')
    .limit(limit)
    .execute()
  return rows.map((row) => fromRow('person', row))
}

export async function findPerson(db: Database, id: string): Promise<Person | null> {
  const row = await db.selectFrom('person').selectAll().where('id', '=', id).executeTakeFirst()
  return row ? fromRow('person', row) : null
}
