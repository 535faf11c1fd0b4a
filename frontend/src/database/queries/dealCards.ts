import type { DealCard, Stage } from '@deal-workspace/shared'
import type { Database } from '../schema'
import { matchesSearch } from './search'

export interface DealFilter {
  search: string
  stage: Stage | null
}

export function listDealCards(
  db: Database,
  { search, stage }: DealFilter,
  limit: number,
): Promise<DealCard[]> {
  const matching = db.selectFrom('dealCard').selectAll().where(matchesSearch(search))
  return (stage ? matching.where('stage', '=', stage) : matching)
    .orderBy('urgency')
    .orderBy('updatedAt', 'desc')
    .limit(limit)
    .execute()
}

export async function countDealsByStage(db: Database): Promise<Partial<Record<Stage, number>>> {
  const rows = await db
    .selectFrom('dealCard')
    .select(({ fn }) => ['stage', fn.countAll<number>().as('count')])
    .groupBy('stage')
    .execute()
  return Object.fromEntries(rows.map(({ stage, count }) => [stage, count]))
}
