import { randomUUID } from 'node:crypto'
import type { IssuedInvite, JoinedWorkspace, NewInviteRequest } from '@deal-workspace/shared'
import type { Backend } from '../core/backend'
import { HttpError } from '../core/errors'
import { hashSecret, newInviteCode } from '../core/secrets'
import { DAY_MS, fromNow } from '../core/time'
import type { AccountRow, Db } from '../db'
import { deleteInvites, liveInvites, saveInvite, type InviteFilter } from '../repositories/invites'
import { findMember, membersOf } from '../repositories/members'
import type { Caller } from '../repositories/tokens'
import { inviteMail } from './mails'
import { asOwner, saveAndPublishMember } from './members'
import { lockFeed } from './sync'
import { namesOfWorkspace } from './workspaces'

const INVITE_LIFE_DAYS = 7

export async function inviteMember(
  { db, config, mailer, publicUrl }: Backend,
  caller: Caller,
  workspaceId: string,
  { email, role }: NewInviteRequest,
): Promise<IssuedInvite> {
  const bareCode = newInviteCode()
  const invite = { id: randomUUID(), email, role, expiresAt: fromNow(INVITE_LIFE_DAYS * DAY_MS) }
  await asOwner(db, caller, workspaceId, async (trx, owner) => {
    if ((await membersOf(trx, workspaceId)).some((member) => member.email === email)) {
      throw new HttpError(409, 'That person is already a member.', { field: 'email' })
    }
    const codeHash = hashSecret(bareCode)
    await saveInvite(trx, { ...invite, workspaceId, codeHash, invitedBy: owner.id })
  })

  const code = bareCode.replace(/.{4}(?!$)/g, '$&-')
  const mail = inviteMail(email, {
    inviter: caller.account.name,
    workspace: (await namesOfWorkspace(db, workspaceId)).name,
    role,
    code,
    days: INVITE_LIFE_DAYS,
    server: publicUrl(),
  })
  // With no mail server the code stays out of the log: the owner has it to pass on.
  const isMailed = config.smtpUrl !== undefined && (await mailer.send(mail))
  return { ...invite, code, invitation: mail.text, isMailed }
}

export function withdrawInvite(
  db: Db,
  caller: Caller,
  { workspaceId, inviteId }: { workspaceId: string; inviteId: string },
): Promise<void> {
  return asOwner(db, caller, workspaceId, (trx) =>
    deleteInvites(trx, workspaceId, { id: inviteId }),
  )
}

function accept(
  db: Db,
  { id, name, email }: AccountRow,
  filter: InviteFilter,
  whenGone: HttpError,
): Promise<JoinedWorkspace> {
  return db.transaction().execute(async (trx) => {
    const [found] = await liveInvites(trx, filter)
    if (found) await lockFeed(trx, found.workspaceId)
    // Whoever held the lock may have used or withdrawn it.
    const [invite] = await liveInvites(trx, filter)
    if (!invite) throw whenGone

    const { workspaceId, role } = invite
    if ((await findMember(trx, workspaceId, id))?.status === 'active') {
      throw new HttpError(409, 'You are already a member of this workspace.', whenGone.details)
    }
    await deleteInvites(trx, workspaceId, { id: invite.id })
    // Another invite to the same person would let them back in after a removal.
    await deleteInvites(trx, workspaceId, { email })
    const actor = { id, name, role }
    await saveAndPublishMember(trx, workspaceId, actor, { ...actor, email, status: 'active' })
    return { ...(await namesOfWorkspace(trx, workspaceId)), role }
  })
}

export function acceptWithCode(
  db: Db,
  account: AccountRow,
  code: string,
): Promise<JoinedWorkspace> {
  const message = 'That code is wrong, used or expired. Check it, or ask for a new invite.'
  const whenGone = new HttpError(410, message, { field: 'code' })
  return accept(db, account, { codeHash: hashSecret(code) }, whenGone)
}

export function acceptWithMailbox(
  db: Db,
  account: AccountRow,
  inviteId: string,
): Promise<JoinedWorkspace> {
  if (!account.provenAt) {
    throw new HttpError(403, 'Enter the code from your invite, or sign in with a link first.')
  }
  const whenGone = new HttpError(410, 'This invite is no longer open. Ask for a new one.')
  return accept(db, account, { id: inviteId, email: account.email }, whenGone)
}
