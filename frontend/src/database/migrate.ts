import { sql } from 'kysely'
import { migrations, type Migration } from './migrations'
import type { Database } from './schema'

/** Runs each missing migration in a transaction of its own, with foreign keys on. */
export async function migrate(
  db: Database,
  steps: readonly Migration[] = migrations,
): Promise<void> {
  const { rows } = await sql<{ user_version: number }>`PRAGMA user_version`.execute(db)
  const stored = rows[0]?.user_version ?? 0
  if (stored > steps.length) {
    throw new Error(
      'Your data was saved by a newer version of Deal Workspace. Update the app to open it. Nothing was changed.',
    )
  }
  await sql`PRAGMA foreign_keys = ON`.execute(db)

  for (const [index, statements] of steps.slice(stored).entries()) {
    await db.transaction().execute(async (trx) => {
      for (const statement of [...statements, `PRAGMA user_version = ${stored + index + 1}`]) {
        await sql.raw(statement).execute(trx)
      }
    })
  }
}
