import { countOf } from '@deal-workspace/shared'
import rateLimit, { normalizeIP, type FastifyRateLimitStore } from '@fastify/rate-limit'
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify'
import type { Backend } from '../core/backend'
import { HttpError } from '../core/errors'
import { MINUTE_MS } from '../core/time'
import { countAttempt } from '../repositories/attempts'

const WINDOW_MS = 15 * MINUTE_MS

const network = (request: FastifyRequest): string => normalizeIP(request.ip)
const address = (request: FastifyRequest): string => (request.body as { email: string }).email
const account = (request: FastifyRequest): string => request.caller.account.id

/** How many requests a window allows. A whole office can share one network address. */
const limits = {
  signInsFromNetwork: { max: 100, keyOf: network },
  mailsFromNetwork: { max: 60, keyOf: network },
  passwordsForAddress: { max: 10, keyOf: address },
  signUpsForAddress: { max: 5, keyOf: address },
  linksToAddress: { max: 5, keyOf: address },
  invitesToAddress: { max: 10, keyOf: address },
  secretsFromAccount: { max: 20, keyOf: account },
  workspacesFromAccount: { max: 20, keyOf: account },
}

/** The counts are kept in the database, so that they hold across instances and restarts. */
export async function registerRateLimits(
  server: FastifyInstance,
  { db, config }: Backend,
): Promise<void> {
  class DatabaseStore implements FastifyRateLimitStore {
    incr: FastifyRateLimitStore['incr'] = (key, done) => {
      countAttempt(db, key, WINDOW_MS).then(
        ({ count, expiresAt }) =>
          done(null, {
            current: Math.ceil(count / config.rateLimitFactor),
            ttl: Date.parse(expiresAt) - Date.now(),
          }),
        done,
      )
    }
    child = (): FastifyRateLimitStore => this
  }
  await server.register(rateLimit, { global: false, store: DatabaseStore })
}

/** A `preHandler`, so that an address is counted as its schema has tidied it. */
export function limitedBy(
  server: FastifyInstance,
  ...names: (keyof typeof limits)[]
): (request: FastifyRequest, reply: FastifyReply) => Promise<void> {
  const counters = names.map((name) =>
    server.createRateLimit({
      max: limits[name].max,
      keyGenerator: (request) => `${name} ${limits[name].keyOf(request)}`,
    }),
  )
  return async (request, reply) => {
    for (const count of counters) {
      const standing = await count(request)
      if (standing.isAllowed || !standing.isExceeded) continue
      void reply.header('Retry-After', standing.ttlInSeconds)
      const wait = countOf(Math.ceil(standing.ttl / MINUTE_MS), 'minute')
      throw new HttpError(429, `Too many attempts. Try again in ${wait}.`)
    }
  }
}
