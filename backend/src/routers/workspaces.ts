import { idField, newWorkspaceSchema, roleChangeSchema } from '@deal-workspace/shared'
import { z } from 'zod'
import { changeMember, listMembers } from '../services/members'
import { createWorkspace, listWorkspaces } from '../services/workspaces'
import { limitedBy } from './rateLimits'
import type { Router } from './types'

export const workspaceParams = z.object({ workspaceId: idField })
const memberParams = workspaceParams.extend({ userId: idField })

export const workspacesRouter: Router = async (server, { backend: { db } }) => {
  server.get('/workspaces', ({ caller }) => listWorkspaces(db, caller.account))

  server.post(
    '/workspaces',
    {
      schema: { body: newWorkspaceSchema },
      preHandler: limitedBy(server, 'workspacesFromAccount'),
    },
    async ({ caller, body }, reply) =>
      reply.code(201).send(await createWorkspace(db, caller.account, body)),
  )

  server.get(
    '/workspaces/:workspaceId/members',
    { schema: { params: workspaceParams } },
    ({ caller, params }) => listMembers(db, caller, params.workspaceId),
  )

  server.patch(
    '/workspaces/:workspaceId/members/:userId',
    { schema: { params: memberParams, body: roleChangeSchema } },
    async ({ caller, params, body }, reply) =>
      reply.code(204).send(await changeMember(db, caller, params, body)),
  )

  server.delete(
    '/workspaces/:workspaceId/members/:userId',
    { schema: { params: memberParams } },
    async ({ caller, params }, reply) =>
      reply.code(204).send(await changeMember(db, caller, params, { status: 'removed' })),
  )
}
