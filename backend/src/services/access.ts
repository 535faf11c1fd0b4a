import type { Actor } from '@deal-workspace/shared'
import { HttpError } from '../core/errors'
import type { Db } from '../db'
import { findMember } from '../repositories/members'
import { findCaller, type Caller } from '../repositories/tokens'

export async function requireCaller(db: Db, tokenHash: string): Promise<Caller> {
  const caller = await findCaller(db, tokenHash)
  if (!caller) throw new HttpError(401, 'You are signed out. Sign in again.')
  return caller
}

/** The caller with their stored role. A workspace that does not exist gets the same 403. */
export async function requireMember(db: Db, caller: Caller, workspaceId: string): Promise<Actor> {
  const member = await findMember(db, workspaceId, caller.account.id)
  if (!member) throw new HttpError(403, 'You are not a member of this workspace.')
  if (member.status === 'removed') {
    throw new HttpError(403, 'You have been removed from this workspace.', { isRemoved: true })
  }
  return { id: member.id, name: member.name, role: member.role }
}
