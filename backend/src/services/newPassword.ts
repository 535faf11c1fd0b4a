import type { Account, NewPasswordRequest } from '@deal-workspace/shared'
import { HttpError } from '../core/errors'
import { hashPassword } from '../core/passwords'
import { now } from '../core/time'
import type { Db } from '../db'
import { lockAccount, updateAccount } from '../repositories/accounts'
import { findMember, membershipsOf } from '../repositories/members'
import { deleteTokens, endResetWindow, type Caller } from '../repositories/tokens'
import { requireCaller } from './access'
import { describeAccount } from './signIn'
import { lockFeed, publishMember } from './sync'

async function publishName(trx: Db, accountId: string): Promise<void> {
  const workspaceIds = (await membershipsOf(trx, accountId)).map(({ workspaceId }) => workspaceId)
  // Locks that are always taken in one order cannot deadlock.
  for (const workspaceId of workspaceIds.sort()) {
    await lockFeed(trx, workspaceId)
    const member = await findMember(trx, workspaceId, accountId)
    if (member) await publishMember(trx, workspaceId, member, member)
  }
}

export async function setNewPassword(
  db: Db,
  caller: Caller,
  { password, name }: NewPasswordRequest,
): Promise<Account> {
  const passwordHash = await hashPassword(password)
  return db.transaction().execute(async (trx) => {
    await lockAccount(trx, caller.account.email)
    const { account, token } = await requireCaller(trx, caller.token.hash)
    const isFromRecentLink = token.mayResetUntil !== null && token.mayResetUntil > now()
    if (account.passwordHash !== null && !isFromRecentLink) {
      throw new HttpError(403, 'To choose a new password, sign in with a link first.')
    }
    await deleteTokens(trx, account.id, { except: token.signInId })
    await endResetWindow(trx, account.id)
    const updated = await updateAccount(trx, account.id, { passwordHash, name })
    if (updated.name !== account.name) await publishName(trx, account.id)
    return describeAccount(updated)
  })
}
