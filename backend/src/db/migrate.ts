import { PostgresAdapter, sql } from 'kysely'
import { migrations, type Migration } from './migrations'
import type { Db } from './tables'

/** Runs every missing migration in one transaction. Instances that start together take turns. */
export async function migrate(db: Db, steps: readonly Migration[] = migrations): Promise<void> {
  await db.transaction().execute(async (trx) => {
    if (trx.getExecutor().adapter instanceof PostgresAdapter) {
      await sql`select pg_advisory_xact_lock(hashtext('deal-workspace migrations'))`.execute(trx)
    }
    await sql`create table if not exists migration (version integer primary key)`.execute(trx)
    const { rows: done } = await sql`select version from migration`.execute(trx)
    if (done.length > steps.length) {
      throw new Error(
        'The database was saved by a newer version of Deal Workspace. Update the server to open it. Nothing was changed.',
      )
    }
    for (const [index, step] of steps.entries()) {
      if (index < done.length) continue
      await step(trx)
      await sql`insert into migration (version) values (${index + 1})`.execute(trx)
    }
  })
}
