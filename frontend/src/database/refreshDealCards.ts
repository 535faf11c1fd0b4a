import {
  dealCardOf,
  dealCardSources,
  dealFrom,
  RecordIndex,
  type Change,
} from '@deal-workspace/shared'
import { loadSnapshot } from './loadSnapshot'
import { listOf, upsertRows } from './rows'
import type { Database } from './schema'

async function dealsShowing(db: Database, changes: readonly Change[]): Promise<string[]> {
  const shown = changes.filter(({ type }) => dealCardSources.includes(type))
  const idsOf = (wanted: Change['type']): string[] =>
    shown.filter(({ type }) => type === wanted).map(({ id }) => id)
  const direct = shown.flatMap(({ transactionId }) => transactionId ?? [])
  if (direct.length === shown.length) return direct

  const indirect = await db
    .selectFrom('participant')
    .select('transactionId')
    .where('personId', 'in', listOf(idsOf('person')))
    .union(
      db
        .selectFrom('transaction')
        .select('id as transactionId')
        .where('propertyId', 'in', listOf(idsOf('property'))),
    )
    .execute()
  return [...direct, ...indirect.map(({ transactionId }) => transactionId)]
}

/** Rewrites the Deals List's rows for the deals that these stored changes show in. */
export async function refreshDealCards(db: Database, changes: readonly Change[]): Promise<void> {
  const transactionIds = [...new Set(await dealsShowing(db, changes))]
  if (transactionIds.length === 0) return
  const index = new RecordIndex(
    (await loadSnapshot(db, { transactionIds }, dealCardSources)).records,
  )
  const deals = transactionIds.flatMap((id) => dealFrom(index.recordsOf(id)) ?? [])

  if (deals.length < transactionIds.length) {
    await db.deleteFrom('dealCard').where('transactionId', 'in', listOf(transactionIds)).execute()
  }
  await upsertRows(db, 'dealCard', deals.map(dealCardOf), 'transactionId')
}
