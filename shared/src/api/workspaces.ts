import { z } from 'zod'
import { workspaceSchema } from '../records'
import type { Role } from '../roles'
import { plainLineField, type Account } from './accounts'

export interface JoinedWorkspace {
  id: string
  name: string
  brokerage: string | null
  role: Role
}

export interface ReceivedInvite {
  id: string
  workspaceName: string
  invitedBy: string
  role: Role
  expiresAt: string
}

/** The answer to `GET /workspaces`. `invites` is empty until the mailbox is proven. */
export interface WorkspaceListing {
  account: Account
  workspaces: JoinedWorkspace[]
  invites: ReceivedInvite[]
}

/** `POST /workspaces` answers 201 with a `JoinedWorkspace`. Region and zone are the device's. */
export const newWorkspaceSchema = workspaceSchema
  .pick({ brokerage: true, timeZone: true })
  .extend({ name: plainLineField, region: z.string().max(10).nullable() })
export type NewWorkspaceRequest = z.infer<typeof newWorkspaceSchema>
