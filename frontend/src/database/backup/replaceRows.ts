import {
  backupTables,
  damagedBackup,
  rowCountOf,
  type BackupManifest,
  type BackupPart,
  type BackupRow,
} from '@deal-workspace/shared'
import { sql } from 'kysely'
import { withTrailUnlocked } from '../deletions'
import { storeDealCards } from '../refreshDealCards'
import { upsertRows } from '../rows'
import type { Database } from '../schema'
import { toStoredRow } from './backupRows'
import { countRows } from './readRows'

const RESTORE_CACHE_KIB = 64 * 1024

/** Calendar links stay, so that the events of deadlines that go are removed from the calendar. */
async function clearTables(trx: Database): Promise<void> {
  await withTrailUnlocked(trx, async () => {
    for (const table of ['dealCard' as const, ...[...backupTables].reverse()])
      await trx.deleteFrom(table).execute()
  })
}

async function checkWhole(trx: Database, manifest: BackupManifest): Promise<void> {
  for (const table of backupTables) {
    if ((await countRows(trx, [table])) !== rowCountOf(manifest, table))
      throw damagedBackup('it holds a record twice')
  }
  const dangling = await sql`SELECT 1 FROM pragma_foreign_key_check LIMIT 1`.execute(trx)
  const cards = await countRows(trx, ['dealCard'])
  if (dangling.rows.length > 0 || cards !== rowCountOf(manifest, 'transaction'))
    throw damagedBackup('some of its records do not fit together')
}

/** Ids are random, so each row lands on another page of each index, which the usual cache cannot hold. */
async function withLargeCache(trx: Database, work: () => Promise<void>): Promise<void> {
  const { rows } = await sql<{ cache_size: number }>`PRAGMA cache_size`.execute(trx)
  await sql.raw(`PRAGMA cache_size = -${RESTORE_CACHE_KIB}`).execute(trx)
  try {
    await work()
  } finally {
    await sql.raw(`PRAGMA cache_size = ${rows[0]?.cache_size}`).execute(trx)
  }
}

/** Puts a backup's rows in the place of the workspace's own, in one transaction. */
export function replaceRows(
  db: Database,
  manifest: BackupManifest,
  rowsOf: (part: BackupPart, share: number) => Promise<BackupRow[]>,
): Promise<void> {
  return db.transaction().execute((trx) =>
    withLargeCache(trx, async () => {
      await sql`PRAGMA defer_foreign_keys = ON`.execute(trx)
      await clearTables(trx)
      for (const [done, part] of manifest.parts.entries()) {
        const rows = await rowsOf(part, done / manifest.parts.length)
        await upsertRows(
          trx,
          part.table,
          rows.map((row) => toStoredRow(part.table, row)),
        )
      }
      const deals = await trx.selectFrom('transaction').select('id').execute()
      await storeDealCards(
        trx,
        deals.map(({ id }) => id),
      )
      await checkWhole(trx, manifest)
    }),
  )
}
