import {
  MAX_PUSH_BYTES,
  pullRequestSchema,
  pushRequestSchema,
  SYNC_PROTOCOL,
} from '@deal-workspace/shared'
import { HttpError } from '../core/errors'
import { requireMember } from '../services/access'
import { pull, push } from '../services/sync'
import type { Router } from './types'

function requireProtocol(protocol: number): void {
  if (protocol === SYNC_PROTOCOL) return
  const remedy =
    protocol < SYNC_PROTOCOL
      ? 'Update the app to sync with this server.'
      : 'The server must be updated before this app can sync with it.'
  throw new HttpError(426, `${remedy} Your changes are kept on this device.`)
}

export const syncRouter: Router = async (server, { backend: { db } }) => {
  server.post(
    '/sync/push',
    { schema: { body: pushRequestSchema }, bodyLimit: MAX_PUSH_BYTES },
    async ({ caller, body }) => {
      const actor = await requireMember(db, caller, body.workspaceId)
      requireProtocol(body.protocol)
      return push(db, actor, body)
    },
  )

  server.get(
    '/sync/pull',
    { schema: { querystring: pullRequestSchema } },
    async ({ caller, query }, reply) => {
      await requireMember(db, caller, query.workspaceId)
      requireProtocol(query.protocol)
      return reply.type('application/json').send(await pull(db, query))
    },
  )
}
