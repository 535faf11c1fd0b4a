import { now } from '../core/time'
import type { Db, MagicLinkRow } from '../db'

export async function addMagicLink(db: Db, link: MagicLinkRow): Promise<void> {
  await db.insertInto('magicLink').values(link).execute()
}

/** Deletes a live link and gives its address. Of two callers at once, only one gets it. */
export async function spendMagicLink(db: Db, hash: string): Promise<string | undefined> {
  const spent = await db
    .deleteFrom('magicLink')
    .where('hash', '=', hash)
    .where('expiresAt', '>', now())
    .returning('email')
    .executeTakeFirst()
  return spent?.email
}
