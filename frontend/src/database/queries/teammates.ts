import type { Teammate } from '@deal-workspace/shared'
import type { Database } from '../schema'

export function listTeammates(db: Database): Promise<Teammate[]> {
  return db
    .selectFrom('member')
    .select(['id', 'name', 'email', 'role', 'status'])
    .orderBy('name', (name) => name.collate('nocase'))
    .execute()
}
