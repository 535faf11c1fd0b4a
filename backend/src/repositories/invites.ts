import { now } from '../core/time'
import type { Db, InviteRow } from '../db'

/** Replaces the workspace's earlier invite to the address, so that the older code stops working. */
export async function saveInvite(db: Db, invite: InviteRow): Promise<void> {
  await db
    .insertInto('invite')
    .values(invite)
    .onConflict((conflict) => conflict.columns(['workspaceId', 'email']).doUpdateSet(invite))
    .execute()
}

export type InviteFilter = Partial<InviteRow>

export function liveInvites(
  db: Db,
  filter: InviteFilter,
): Promise<(InviteRow & { inviterName: string })[]> {
  const matching = db
    .selectFrom('invite')
    .selectAll()
    .where((row) => row.and(filter))
    .where('expiresAt', '>', now())
  return db
    .selectFrom(matching.as('live'))
    .innerJoin('account', 'account.id', 'live.invitedBy')
    .selectAll('live')
    .select('account.name as inviterName')
    .orderBy('expiresAt')
    .execute()
}

export async function deleteInvites(
  db: Db,
  workspaceId: string,
  filter: InviteFilter,
): Promise<void> {
  await db
    .deleteFrom('invite')
    .where((row) => row.and({ ...filter, workspaceId }))
    .execute()
}
