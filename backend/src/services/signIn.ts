import { randomUUID } from 'node:crypto'
import type { Account, SignedIn, SignInRequest, SignUpRequest } from '@deal-workspace/shared'
import type { Backend } from '../core/backend'
import { HttpError } from '../core/errors'
import { hashPassword, isRightPassword } from '../core/passwords'
import { hashSecret, newToken } from '../core/secrets'
import { DAY_MS, fromNow } from '../core/time'
import type { AccountRow, Db, TokenRow } from '../db'
import { addAccount, findAccount, lockAccount } from '../repositories/accounts'
import { addToken, deleteTokens, shortenToken, type Caller } from '../repositories/tokens'
import { requireCaller } from './access'
import { addressTakenMail } from './mails'

const TOKEN_LIFE_MS = 30 * DAY_MS
/** A refreshed token lives on, since the answer with its successor can be lost on the way. */
const REFRESHED_TOKEN_LIFE_MS = DAY_MS

export function describeAccount({ id, name, email, provenAt, passwordHash }: AccountRow): Account {
  return { id, name, email, isEmailProven: provenAt !== null, hasPassword: passwordHash !== null }
}

export async function issueToken(
  trx: Db,
  account: AccountRow,
  {
    signInId = randomUUID(),
    mayResetUntil = null,
  }: Partial<Pick<TokenRow, 'signInId' | 'mayResetUntil'>> = {},
): Promise<SignedIn> {
  const token = newToken()
  const expiresAt = fromNow(TOKEN_LIFE_MS)
  const hash = hashSecret(token)
  await addToken(trx, { hash, accountId: account.id, signInId, mayResetUntil, expiresAt })
  return { token, expiresAt, account: describeAccount(account) }
}

export async function signUp(
  { db, mailer, publicUrl }: Backend,
  { name, email, password }: SignUpRequest,
): Promise<void> {
  const isNew = await addAccount(db, { name, email, passwordHash: await hashPassword(password) })
  // Not awaited: the wait would show that the address has an account.
  if (!isNew) void mailer.send(addressTakenMail(email, publicUrl()))
}

export async function signIn(db: Db, { email, password }: SignInRequest): Promise<SignedIn> {
  const refusal = new HttpError(
    401,
    'That email address and password do not match. Try again, or sign in with a link.',
  )
  const storedHash = (await findAccount(db, email))?.passwordHash ?? null
  if (!(await isRightPassword(password, storedHash))) throw refusal
  return db.transaction().execute(async (trx) => {
    const account = await lockAccount(trx, email)
    // The password may have been ended while it was being checked.
    if (account.passwordHash !== storedHash) throw refusal
    return issueToken(trx, account)
  })
}

export function refreshToken(db: Db, caller: Caller): Promise<SignedIn> {
  return db.transaction().execute(async (trx) => {
    await lockAccount(trx, caller.account.email)
    const { account, token } = await requireCaller(trx, caller.token.hash)
    await shortenToken(trx, token.hash, fromNow(REFRESHED_TOKEN_LIFE_MS))
    return issueToken(trx, account, token)
  })
}

export function signOut(db: Db, { account, token }: Caller): Promise<void> {
  return db.transaction().execute(async (trx) => {
    await lockAccount(trx, account.email)
    await deleteTokens(trx, account.id, { only: token.signInId })
  })
}
