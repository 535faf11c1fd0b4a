import { inviteCodeSchema, inviteIdSchema, newInviteSchema } from '@deal-workspace/shared'
import {
  acceptWithCode,
  acceptWithMailbox,
  inviteMember,
  withdrawInvite,
} from '../services/invites'
import { limitedBy } from './rateLimits'
import type { Router } from './types'
import { workspaceParams } from './workspaces'

export const invitesRouter: Router = async (server, { backend }) => {
  const { db } = backend

  server.post(
    '/workspaces/:workspaceId/invites',
    {
      schema: { params: workspaceParams, body: newInviteSchema },
      preHandler: limitedBy(server, 'mailsFromNetwork', 'invitesToAddress'),
    },
    async ({ caller, params, body }, reply) =>
      reply.code(201).send(await inviteMember(backend, caller, params.workspaceId, body)),
  )

  server.delete(
    '/workspaces/:workspaceId/invites/:inviteId',
    { schema: { params: workspaceParams.extend(inviteIdSchema.shape) } },
    async ({ caller, params }, reply) =>
      reply.code(204).send(await withdrawInvite(db, caller, params)),
  )

  server.post(
    '/invites/accept',
    { schema: { body: inviteCodeSchema }, preHandler: limitedBy(server, 'secretsFromAccount') },
    ({ caller, body }) => acceptWithCode(db, caller.account, body.code),
  )

  server.post(
    '/invites/:inviteId/accept',
    { schema: { params: inviteIdSchema } },
    ({ caller, params }) => acceptWithMailbox(db, caller.account, params.inviteId),
  )
}
