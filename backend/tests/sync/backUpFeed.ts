import type { Db } from '../../src/db'

const tables = ['feedHead', 'feedWrite', 'feedItem', 'receipt'] as const

/** Copies a workspace's rows on either database. Returns the function that puts them back. */
export async function backUpFeed(db: Db, workspaceId: string) {
  const copies = await Promise.all(
    tables.map((table) =>
      db.selectFrom(table).selectAll().where('workspaceId', '=', workspaceId).execute(),
    ),
  )
  return (into = db) =>
    into.transaction().execute(async (trx) => {
      for (const [index, table] of tables.entries()) {
        await trx.deleteFrom(table).where('workspaceId', '=', workspaceId).execute()
        await trx.insertInto(table).values(copies[index]!).execute()
      }
    })
}
