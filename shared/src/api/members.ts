import { z } from 'zod'
import type { Role } from '../roles'
import type { Teammate } from '../sync/protocol'

export const memberRoleField = z.enum(
  ['owner', 'coordinator', 'agent', 'viewer'] satisfies Role[],
  'Choose a role.',
)

export interface SentInvite {
  id: string
  email: string
  role: Role
  expiresAt: string
}

/** The answer to `GET /workspaces/{id}/members`. Only an owner is shown the invites. */
export interface MemberListing {
  members: Teammate[]
  invites: SentInvite[]
}

/**
 * `PATCH /workspaces/{id}/members/{userId}` changes a role, and `DELETE` there removes the member.
 * Both answer 204, or 409 for the last owner.
 */
export const roleChangeSchema = z.object({ role: memberRoleField })
export type RoleChangeRequest = z.infer<typeof roleChangeSchema>
