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

const CARDS_AT_ONCE = 200

export type ChangedRecord = Pick<Change, 'type' | 'id' | 'transactionId'>

async function dealsShowing(db: Database, changes: readonly ChangedRecord[]): Promise<string[]> {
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
export async function refreshDealCards(
  db: Database,
  changes: readonly ChangedRecord[],
): Promise<void> {
  await storeDealCards(db, [...new Set(await dealsShowing(db, changes))])
}

export async function storeDealCards(db: Database, transactionIds: string[]): Promise<void> {
  for (let first = 0; first < transactionIds.length; first += CARDS_AT_ONCE)
    await storeBatch(db, transactionIds.slice(first, first + CARDS_AT_ONCE))
}

async function storeBatch(db: Database, transactionIds: string[]): Promise<void> {
  const index = new RecordIndex(
    (await loadSnapshot(db, { transactionIds }, dealCardSources)).records,
  )
  const deals = transactionIds.flatMap((id) => dealFrom(index.recordsOf(id)) ?? [])

  if (deals.length < transactionIds.length) {
    await db.deleteFrom('dealCard').where('transactionId', 'in', listOf(transactionIds)).execute()
  }
  await upsertRows(db, 'dealCard', deals.map(dealCardOf), 'transactionId')
}
