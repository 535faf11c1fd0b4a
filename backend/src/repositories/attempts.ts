import { sql } from 'kysely'
import { fromNow, now } from '../core/time'
import type { Db } from '../db'

/** Counts one more attempt in the key's window, or starts a window where the last has passed. */
export function countAttempt(
  db: Db,
  key: string,
  windowMs: number,
): Promise<{ count: number; expiresAt: string }> {
  const isOpen = sql`attempt."expiresAt" > ${now()}`
  return db
    .insertInto('attempt')
    .values({ key, count: 1, expiresAt: fromNow(windowMs) })
    .onConflict((conflict) =>
      conflict.column('key').doUpdateSet({
        count: sql`case when ${isOpen} then attempt.count + 1 else 1 end`,
        expiresAt: sql`case when ${isOpen} then attempt."expiresAt" else excluded."expiresAt" end`,
      }),
    )
    .returning(['count', 'expiresAt'])
    .executeTakeFirstOrThrow()
}
