import type { ActivityEntry, Section } from '@deal-workspace/shared'
import { sql } from 'kysely'
import type { Database } from '../schema'

export interface TrailFilter {
  /** Null lists the entries that belong to no deal: people, settings and deleted properties. */
  transactionId: string | null
  section: Section | null
}

/** Newest first. */
export function listActivity(
  db: Database,
  { transactionId, section }: TrailFilter,
  limit: number,
): Promise<ActivityEntry[]> {
  const deletedDeals = db.selectFrom('tombstone').select('id').where('type', '=', 'transaction')
  return db
    .selectFrom('activityEntry')
    .selectAll()
    .where((eb) =>
      transactionId
        ? eb('transactionId', '=', transactionId)
        : eb('transactionId', 'is', null).or('transactionId', 'in', deletedDeals),
    )
    .$if(section !== null, (query) => query.where('section', '=', section))
    .orderBy('at', 'desc')
    .orderBy(sql`rowid`, 'desc')
    .limit(limit)
    .execute()
}
