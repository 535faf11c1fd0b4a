import cors from '@fastify/cors'
import { validatorCompiler } from 'fastify-type-provider-zod'
import { accountRouter } from './account'
import { filesRouter } from './files'
import { healthRouter } from './health'
import { invitesRouter } from './invites'
import { linkPageRouter } from './linkPage'
import { registerRateLimits } from './rateLimits'
import { requireToken } from './requireToken'
import { signInRouter } from './signIn'
import { syncRouter } from './sync'
import type { Router } from './types'
import { workspacesRouter } from './workspaces'

const openRouters = [healthRouter, signInRouter, linkPageRouter]
const signedInRouters = [accountRouter, workspacesRouter, invitesRouter, syncRouter, filesRouter]

export const apiRouter: Router = async (server, { backend }) => {
  server.setValidatorCompiler(validatorCompiler)
  // Any origin may call, since a call carries its own token and no cookie is ever set.
  await server.register(cors, {
    origin: '*',
    methods: ['GET', 'HEAD', 'POST', 'PUT', 'PATCH', 'DELETE'],
    exposedHeaders: ['Retry-After'],
    maxAge: 7200,
  })
  await registerRateLimits(server, backend)
  server.addHook('onRequest', async (_, reply) => {
    void reply.headers({ 'Cache-Control': 'no-store', 'X-Content-Type-Options': 'nosniff' })
  })

  for (const router of openRouters) await server.register(router, { backend })
  await server.register(async (signedIn) => {
    requireToken(signedIn, backend.db)
    for (const router of signedInRouters) await signedIn.register(router, { backend })
  })
}
