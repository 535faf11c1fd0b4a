import { newPasswordSchema } from '@deal-workspace/shared'
import { setNewPassword } from '../services/newPassword'
import { refreshToken, signOut } from '../services/signIn'
import { limitedBy } from './rateLimits'
import type { Router } from './types'

export const accountRouter: Router = async (server, { backend: { db } }) => {
  server.post('/auth/refresh', ({ caller }) => refreshToken(db, caller))

  server.post('/auth/signout', async ({ caller }, reply) =>
    reply.code(204).send(await signOut(db, caller)),
  )

  server.post(
    '/auth/password',
    { schema: { body: newPasswordSchema }, preHandler: limitedBy(server, 'secretsFromAccount') },
    ({ caller, body }) => setNewPassword(db, caller, body),
  )
}
