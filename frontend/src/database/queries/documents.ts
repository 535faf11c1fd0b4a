import type { DealDocument } from '@deal-workspace/shared'
import { fromRow } from '../rows'
import type { Database } from '../schema'

const MOST_OFFERED = 200

/** The documents of a property's other transactions that this one lacks, each file once. */
export async function listEarlierDocuments(
  db: Database,
  propertyId: string,
  transactionId: string,
): Promise<DealDocument[]> {
  const rows = await db
    .selectFrom('transaction')
    .innerJoin('document', 'document.transactionId', 'transaction.id')
    .selectAll('document')
    .where('transaction.propertyId', '=', propertyId)
    .where('document.status', '!=', 'void')
    .where(
      'document.fileKey',
      'not in',
      db.selectFrom('document').select('fileKey').where('transactionId', '=', transactionId),
    )
    .groupBy('document.fileKey')
    .limit(MOST_OFFERED)
    .execute()
  return rows.map((row) => fromRow('document', row))
}
