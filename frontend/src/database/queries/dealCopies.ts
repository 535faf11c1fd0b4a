import type { DealCopy } from '@deal-workspace/shared'
import { sql } from 'kysely'
import { loadSnapshot } from '../loadSnapshot'
import { listOf } from '../rows'
import type { Database } from '../schema'

/** Those of these deals that still exist, in their order of creation. */
export function listDealsToCopy(
  db: Database,
  transactionIds: readonly string[],
): Promise<{ id: string; address: string }[]> {
  return db
    .selectFrom('transaction')
    .innerJoin('property', 'property.id', 'transaction.propertyId')
    .select(['transaction.id', 'address'])
    .where('transaction.id', 'in', listOf(transactionIds))
    .orderBy(sql`"transaction".rowid`)
    .execute()
}

export function readDealCopy(db: Database, transactionId: string): Promise<DealCopy> {
  return db.transaction().execute(async (trx) => {
    const snapshot = await loadSnapshot(trx, { transactionIds: [transactionId] })
    const personIds = listOf(snapshot.records.person.map(({ id }) => id))
    const entries = await trx
      .selectFrom('activityEntry')
      .selectAll()
      .where((eb) =>
        eb('transactionId', '=', transactionId).or(
          eb('transactionId', 'is', null).and('targetId', 'in', personIds),
        ),
      )
      .orderBy(sql`rowid`)
      .execute()
    return { ...snapshot, entries }
  })
}
