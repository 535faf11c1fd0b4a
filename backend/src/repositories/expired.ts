import { now } from '../core/time'
import type { Db } from '../db'

export async function deleteExpiredRows(db: Db): Promise<void> {
  for (const table of ['token', 'magicLink', 'invite', 'attempt'] as const) {
    await db.deleteFrom(table).where('expiresAt', '<=', now()).execute()
  }
}
