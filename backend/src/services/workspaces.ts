import { randomUUID } from 'node:crypto'
import type { JoinedWorkspace, NewWorkspaceRequest, WorkspaceListing } from '@deal-workspace/shared'
import type { AccountRow, Db } from '../db'
import { liveInvites } from '../repositories/invites'
import { membershipsOf } from '../repositories/members'
import { saveAndPublishMember } from './members'
import { describeAccount } from './signIn'
import { startFeed, workspaceRecord } from './sync'

export async function createWorkspace(
  db: Db,
  account: AccountRow,
  request: NewWorkspaceRequest,
): Promise<JoinedWorkspace> {
  const id = randomUUID()
  const owner = { id: account.id, name: account.name, role: 'owner' } as const
  await db.transaction().execute(async (trx) => {
    await startFeed(trx, owner, { ...request, id })
    await saveAndPublishMember(trx, id, owner, { ...owner, email: account.email, status: 'active' })
  })
  return { id, name: request.name, brokerage: request.brokerage, role: owner.role }
}

export async function namesOfWorkspace(
  db: Db,
  workspaceId: string,
): Promise<Omit<JoinedWorkspace, 'role'>> {
  const workspace = await workspaceRecord(db, workspaceId)
  if (!workspace) throw new Error(`Workspace ${workspaceId} has members but no record.`)
  return { id: workspaceId, name: workspace.name, brokerage: workspace.brokerage }
}

export async function listWorkspaces(db: Db, account: AccountRow): Promise<WorkspaceListing> {
  const memberships = await membershipsOf(db, account.id)
  // Anyone can register an address, so its invites are shown only to the mailbox's owner.
  const invites = account.provenAt ? await liveInvites(db, { email: account.email }) : []
  return {
    account: describeAccount(account),
    workspaces: await Promise.all(
      memberships.map(async ({ workspaceId, role }) => ({
        ...(await namesOfWorkspace(db, workspaceId)),
        role,
      })),
    ),
    invites: await Promise.all(
      invites.map(async ({ id, workspaceId, inviterName, role, expiresAt }) => ({
        id,
        workspaceName: (await namesOfWorkspace(db, workspaceId)).name,
        invitedBy: inviterName,
        role,
        expiresAt,
      })),
    ),
  }
}
