import { refreshToken, signOut } from '../services/signIn'
import type { Router } from './types'

export const accountRouter: Router = async (server, { backend: { db } }) => {
  server.post('/auth/refresh', ({ caller }) => refreshToken(db, caller))

  server.post('/auth/signout', async ({ caller }, reply) =>
    reply.code(204).send(await signOut(db, caller)),
  )
}
