import { now } from '../core/time'
import type { AccountRow, Db, TokenRow } from '../db'

/** Whoever holds a live token. */
export interface Caller {
  account: AccountRow
  token: Pick<TokenRow, 'hash' | 'signInId' | 'mayResetUntil'>
}

export async function findCaller(db: Db, hash: string): Promise<Caller | undefined> {
  const found = await db
    .selectFrom('token')
    .innerJoin('account', 'account.id', 'token.accountId')
    .selectAll('account')
    .select(['signInId', 'mayResetUntil'])
    .where('hash', '=', hash)
    .where('expiresAt', '>', now())
    .executeTakeFirst()
  if (!found) return undefined
  const { signInId, mayResetUntil, ...account } = found
  return { account, token: { hash, signInId, mayResetUntil } }
}

export async function addToken(db: Db, token: TokenRow): Promise<void> {
  await db.insertInto('token').values(token).execute()
}

export async function shortenToken(db: Db, hash: string, expiresAt: string): Promise<void> {
  await db
    .updateTable('token')
    .set({ expiresAt })
    .where('hash', '=', hash)
    .where('expiresAt', '>', expiresAt)
    .execute()
}

export async function endResetWindow(db: Db, accountId: string): Promise<void> {
  await db
    .updateTable('token')
    .set({ mayResetUntil: null })
    .where('accountId', '=', accountId)
    .execute()
}

export async function deleteTokens(
  db: Db,
  accountId: string,
  signIn: { only?: string; except?: string } = {},
): Promise<void> {
  let query = db.deleteFrom('token').where('accountId', '=', accountId)
  if (signIn.only) query = query.where('signInId', '=', signIn.only)
  if (signIn.except) query = query.where('signInId', '!=', signIn.except)
  await query.execute()
}
