import type { FeedItem } from '@deal-workspace/shared'
import { withTrailUnlocked } from '../deletions'
import type { Database } from '../schema'
import { applyItems } from './applyItems'
import type { SyncPhase } from './tables'

/** Sets items aside until they can be applied with the rest of their pull. */
export async function stage(trx: Database, items: readonly FeedItem[]): Promise<void> {
  if (items.length === 0) return
  await trx
    .insertInto('incomingPage')
    .values({ items: JSON.stringify(items) })
    .execute()
}

/**
 * Keeps a page of a pull that is not whole yet. Most of a first pull is Activity, which links to
 * nothing and cannot be seen before the workspace opens, so that is stored at once.
 */
export async function keepPage(
  trx: Database,
  items: readonly FeedItem[],
  phase: SyncPhase,
): Promise<void> {
  const waits = ({ type }: FeedItem): boolean => phase !== 'first' || type !== 'activityEntry'
  await applyItems(
    trx,
    items.filter((item) => !waits(item)),
  )
  await stage(trx, items.filter(waits))
}

/** Forgets the pages of an unfinished pull. */
export async function dropPages(trx: Database, phase: SyncPhase): Promise<void> {
  await trx.deleteFrom('incomingPage').execute()
  if (phase === 'first')
    await withTrailUnlocked(trx, () => trx.deleteFrom('activityEntry').execute())
}

/** Visits what has been set aside, oldest first and one page in memory at a time. */
export async function forEachStaged(
  trx: Database,
  visit: (items: FeedItem[]) => Promise<void>,
): Promise<void> {
  const pages = await trx
    .selectFrom('incomingPage')
    .select('position')
    .orderBy('position')
    .execute()
  for (const { position } of pages) {
    const { items } = await trx
      .selectFrom('incomingPage')
      .select('items')
      .where('position', '=', position)
      .executeTakeFirstOrThrow()
    await visit(JSON.parse(items) as FeedItem[])
  }
}
