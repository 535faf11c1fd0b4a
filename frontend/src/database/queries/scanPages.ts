import type { ScanPage } from '@deal-workspace/shared'
import type { Database } from '../schema'

/** The deal's unfinished scan, in order. Empty where it has none. */
export function listScanPages(db: Database, transactionId: string): Promise<ScanPage[]> {
  return db
    .selectFrom('scanPage')
    .select(['id', 'fileKey', 'width', 'height', 'quarterTurns'])
    .where('transactionId', '=', transactionId)
    .orderBy('position')
    .execute()
}

export function changeScanPages(
  db: Database,
  transactionId: string,
  change: (pages: ScanPage[]) => ScanPage[],
): Promise<void> {
  return db.transaction().execute(async (trx) => {
    const pages = change(await listScanPages(trx, transactionId))
    const rows = pages.map((page, position) => ({ ...page, transactionId, position }))
    await trx.deleteFrom('scanPage').where('transactionId', '=', transactionId).execute()
    if (rows.length > 0) await trx.insertInto('scanPage').values(rows).execute()
  })
}
