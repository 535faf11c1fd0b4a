import { randomUUID } from 'node:crypto'
import { now } from '../core/time'
import type { AccountRow, Db } from '../db'

export function findAccount(db: Db, email: string): Promise<AccountRow | undefined> {
  return db.selectFrom('account').selectAll().where('email', '=', email).executeTakeFirst()
}

/** False where the address has an account already, which is left as it is. */
export async function addAccount(
  db: Db,
  values: Pick<AccountRow, 'email' | 'name' | 'passwordHash'>,
): Promise<boolean> {
  const added = await db
    .insertInto('account')
    .values({ ...values, id: randomUUID(), provenAt: null, createdAt: now() })
    .onConflict((conflict) => conflict.column('email').doNothing())
    .returning('id')
    .executeTakeFirst()
  return added !== undefined
}

/** Held until the transaction ends, so that no token is issued while an account's are being ended. */
export function lockAccount(trx: Db, email: string): Promise<AccountRow> {
  return trx
    .updateTable('account')
    .set((row) => ({ name: row.ref('name') }))
    .where('email', '=', email)
    .returningAll()
    .executeTakeFirstOrThrow()
}

export function updateAccount(
  db: Db,
  id: string,
  values: Partial<Pick<AccountRow, 'name' | 'passwordHash' | 'provenAt'>>,
): Promise<AccountRow> {
  return db
    .updateTable('account')
    .set(values)
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirstOrThrow()
}
