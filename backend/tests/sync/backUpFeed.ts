import type { Db } from '../../src/db'

const tables = ['feedHead', 'feedWrite', 'feedItem', 'receipt'] as const

/** Copies a workspace's rows on either database. Returns the function that puts them back. */
export async function backUpFeed(db: Db, workspaceId: string) {
  const copies = await Promise.all(
    tables.map((table) =>
      db.selectFrom(table).selectAll().where('workspaceId', '=', workspaceId).execute(),
    ),
  )
  return () =>
    db.transaction().execute(async (trx) => {
      for (const [index, table] of tables.entries()) {
        await trx.deleteFrom(table).where('workspaceId', '=', workspaceId).execute()
        for (const row of copies[index]!) await trx.insertInto(table).values(row).execute()
      }
    })
}
