import {
  magicLinkSchema,
  redeemLinkSchema,
  signInSchema,
  signUpSchema,
} from '@deal-workspace/shared'
import { redeemMagicLink, sendMagicLink } from '../services/magicLinks'
import { signIn, signUp } from '../services/signIn'
import { limitedBy } from './rateLimits'
import type { Router } from './types'

export const signInRouter: Router = async (server, { backend }) => {
  server.post(
    '/auth/signup',
    {
      schema: { body: signUpSchema },
      preHandler: limitedBy(server, 'mailsFromNetwork', 'signUpsForAddress'),
    },
    async ({ body }, reply) => reply.code(202).send(await signUp(backend, body)),
  )

  server.post(
    '/auth/signin',
    {
      schema: { body: signInSchema },
      preHandler: limitedBy(server, 'signInsFromNetwork', 'passwordsForAddress'),
    },
    ({ body }) => signIn(backend.db, body),
  )

  server.post(
    '/auth/magic-link',
    {
      schema: { body: magicLinkSchema },
      preHandler: limitedBy(server, 'mailsFromNetwork', 'linksToAddress'),
    },
    async ({ body }, reply) => reply.code(202).send(await sendMagicLink(backend, body.email)),
  )

  server.post(
    '/auth/redeem',
    { schema: { body: redeemLinkSchema }, preHandler: limitedBy(server, 'signInsFromNetwork') },
    ({ body }) => redeemMagicLink(backend.db, body.token),
  )
}
