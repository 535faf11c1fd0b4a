import {
  ownsWorkspace,
  type Actor,
  type MemberListing,
  type Teammate,
} from '@deal-workspace/shared'
import { HttpError } from '../core/errors'
import type { Db } from '../db'
import { deleteInvites, liveInvites } from '../repositories/invites'
import { membersOf, saveMember } from '../repositories/members'
import type { Caller } from '../repositories/tokens'
import { requireMember } from './access'
import { lockFeed, publishMember } from './sync'

export async function saveAndPublishMember(
  trx: Db,
  workspaceId: string,
  actor: Actor,
  member: Teammate,
): Promise<void> {
  const { id: accountId, role, status } = member
  await saveMember(trx, { workspaceId, accountId, role, status })
  await publishMember(trx, workspaceId, actor, member)
}

/** Runs an owner's work under the workspace's lock, judged by the role that they hold by then. */
export async function asOwner<Result>(
  db: Db,
  caller: Caller,
  workspaceId: string,
  work: (trx: Db, owner: Actor) => Promise<Result>,
): Promise<Result> {
  // A stranger never gets to hold the lock.
  await requireMember(db, caller, workspaceId)
  return db.transaction().execute(async (trx) => {
    await lockFeed(trx, workspaceId)
    const actor = await requireMember(trx, caller, workspaceId)
    if (!ownsWorkspace(actor)) throw new HttpError(403, 'Only an owner can manage members.')
    return work(trx, actor)
  })
}

export async function listMembers(
  db: Db,
  caller: Caller,
  workspaceId: string,
): Promise<MemberListing> {
  const actor = await requireMember(db, caller, workspaceId)
  const invites = ownsWorkspace(actor) ? await liveInvites(db, { workspaceId }) : []
  return {
    members: await membersOf(db, workspaceId),
    invites: invites.map(({ id, email, role, expiresAt }) => ({ id, email, role, expiresAt })),
  }
}

export function changeMember(
  db: Db,
  caller: Caller,
  { workspaceId, userId }: { workspaceId: string; userId: string },
  change: Pick<Teammate, 'role'> | { status: 'removed' },
): Promise<void> {
  return asOwner(db, caller, workspaceId, async (trx, owner) => {
    const members = await membersOf(trx, workspaceId)
    const before = members.find(({ id }) => id === userId)
    if (!before) throw new HttpError(404, 'That person is not a member of this workspace.')
    const after = { ...before, ...change }
    if (after.status === before.status && after.role === before.role) return

    if (ownsWorkspace(before)) {
      if (members.filter(ownsWorkspace).length === 1) {
        throw new HttpError(409, 'A workspace needs an owner. Make someone else an owner first.')
      }
      // They know the codes of their own invites, and could come back with one.
      await deleteInvites(trx, workspaceId, { invitedBy: userId })
    }
    await saveAndPublishMember(trx, workspaceId, owner, after)
  })
}
