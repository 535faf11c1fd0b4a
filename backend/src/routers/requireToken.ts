import type { FastifyInstance } from 'fastify'
import { hashSecret } from '../core/secrets'
import type { Db } from '../db'
import type { Caller } from '../repositories/tokens'
import { requireCaller } from '../services/access'

declare module 'fastify' {
  interface FastifyRequest {
    /** Set only on the routes behind `requireToken`. */
    caller: Caller
  }
}

/** Answers 401 on every route of the scope, before a body is read, unless the token is live. */
export function requireToken(scope: FastifyInstance, db: Db): void {
  scope.decorateRequest('caller')
  scope.addHook('onRequest', async (request) => {
    const token = /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1] ?? ''
    request.caller = await requireCaller(db, hashSecret(token))
  })
}
