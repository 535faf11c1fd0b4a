import type { FeedItem } from '@deal-workspace/shared'
import type { Database } from '../schema'

/** Sets items aside until they can be applied with the rest of their pull. */
export async function stage(trx: Database, items: readonly FeedItem[]): Promise<void> {
  if (items.length === 0) return
  await trx
    .insertInto('incomingPage')
    .values({ items: JSON.stringify(items) })
    .execute()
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
