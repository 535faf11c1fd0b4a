import type { DealCard, Stage } from '@deal-workspace/shared'
import type { SelectQueryBuilder } from 'kysely'
import type { Database, Tables } from '../schema'
import { matchesSearch } from './search'

export interface DealFilter {
  search: string
  stage: Stage | null
  /** Only the deals that are assigned to this user. */
  assignedUserId?: string
}

function cardsOf(
  db: Database,
  assignedUserId?: string,
): SelectQueryBuilder<Tables, 'dealCard', object> {
  const cards = db.selectFrom('dealCard')
  return assignedUserId ? cards.where('assignedUserId', '=', assignedUserId) : cards
}

export function listDealCards(
  db: Database,
  { search, stage, assignedUserId }: DealFilter,
  limit: number,
): Promise<DealCard[]> {
  const matching = cardsOf(db, assignedUserId).selectAll().where(matchesSearch(search))
  return (stage ? matching.where('stage', '=', stage) : matching)
    .orderBy('urgency')
    .orderBy('updatedAt', 'desc')
    .limit(limit)
    .execute()
}

export async function countDealsByStage(
  db: Database,
  assignedUserId?: string,
): Promise<Partial<Record<Stage, number>>> {
  const rows = await cardsOf(db, assignedUserId)
    .select(({ fn }) => ['stage', fn.countAll<number>().as('count')])
    .groupBy('stage')
    .execute()
  return Object.fromEntries(rows.map(({ stage, count }) => [stage, count]))
}
