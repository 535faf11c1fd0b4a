import type { DealCard } from '@deal-workspace/shared'
import type { Database } from '../schema'

/** A property's transactions, the newest first. */
export function listPropertyDeals(db: Database, propertyId: string): Promise<DealCard[]> {
  return db
    .selectFrom('transaction')
    .innerJoin('dealCard', 'dealCard.transactionId', 'transaction.id')
    .selectAll('dealCard')
    .where('transaction.propertyId', '=', propertyId)
    .orderBy('transaction.createdAt', 'desc')
    .execute()
}
