import type { SignedIn } from '@deal-workspace/shared'
import type { Backend } from '../core/backend'
import { HttpError } from '../core/errors'
import { hashSecret, newToken } from '../core/secrets'
import { fromNow, HOUR_MS, MINUTE_MS, now } from '../core/time'
import type { AccountRow, Db } from '../db'
import { addAccount, lockAccount, updateAccount } from '../repositories/accounts'
import { addMagicLink, spendMagicLink } from '../repositories/magicLinks'
import { deleteTokens } from '../repositories/tokens'
import { magicLinkMail } from './mails'
import { issueToken } from './signIn'

const LINK_LIFE_MINUTES = 15
const RESET_WINDOW_MS = HOUR_MS

/** Every address gets a link, so neither the answer nor its timing shows who has an account. */
export async function sendMagicLink(
  { db, mailer, publicUrl }: Backend,
  email: string,
): Promise<void> {
  const token = newToken()
  const expiresAt = fromNow(LINK_LIFE_MINUTES * MINUTE_MS)
  await addMagicLink(db, { hash: hashSecret(token), email, expiresAt })
  const link = `${publicUrl()}/auth/link?token=${token}`
  if (!(await mailer.send(magicLinkMail(email, link, LINK_LIFE_MINUTES)))) {
    throw new HttpError(502, 'The mail could not be sent. Check the address, or try again later.')
  }
}

/** Whoever registered the address before may not own the mailbox, so all that they hold ends. */
async function proveMailbox(trx: Db, accountId: string): Promise<AccountRow> {
  await deleteTokens(trx, accountId)
  return updateAccount(trx, accountId, { provenAt: now(), passwordHash: null })
}

export function redeemMagicLink(db: Db, token: string): Promise<SignedIn> {
  return db.transaction().execute(async (trx) => {
    const email = await spendMagicLink(trx, hashSecret(token))
    if (!email)
      throw new HttpError(410, 'This link has been used or has expired. Ask for a new one.')
    await addAccount(trx, { email, name: email.replace(/@.*/, ''), passwordHash: null })
    const stored = await lockAccount(trx, email)
    const account = stored.provenAt ? stored : await proveMailbox(trx, stored.id)
    return issueToken(trx, account, { mayResetUntil: fromNow(RESET_WINDOW_MS) })
  })
}
