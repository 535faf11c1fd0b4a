import { randomUUID } from 'node:crypto'
import { format } from 'node:util'
import {
  SYNC_PROTOCOL,
  type Account,
  type FeedItem,
  type Role,
  type SignedIn,
} from '@deal-workspace/shared'
import { buildServer } from '../../src/buildServer'
import { IN_MEMORY, readConfig } from '../../src/core/config'
import { caller, succeeded, type Call } from './client'
import { createTestStorage } from './storage'

export const TEST_PASSWORD = 'correct horse battery'

export interface TestUser extends Account {
  token: string
  call: Call
  /** The first page of a workspace's feed. */
  pull(workspaceId: string): Promise<FeedItem[]>
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>

export function newAddress(name = 'dana'): string {
  return `${name.toLowerCase().replace(/\W/g, '')}.${randomUUID().slice(0, 8)}@example.com`
}

export function userAt(url: string, { token, account }: SignedIn): TestUser {
  const call = caller(url, token)
  const pull = async (id: string) =>
    (await succeeded(call(`GET /sync/pull?workspaceId=${id}&protocol=${SYNC_PROTOCOL}`))).items
  return { ...account, token, call, pull }
}

/** A new account with `TEST_PASSWORD` and an unproven mailbox. */
export async function signUpAt(url: string, name: string, email = newAddress(name)) {
  const credentials = { email, password: TEST_PASSWORD }
  await succeeded(caller(url)('POST /auth/signup', { ...credentials, name }))
  return userAt(url, await succeeded(caller(url)('POST /auth/signin', credentials)))
}

export async function createWorkspace(owner: TestUser, name = 'Lakeside team'): Promise<string> {
  const values = { name, brokerage: 'Lakeside Realty', region: 'US', timeZone: 'America/Chicago' }
  return (await succeeded(owner.call('POST /workspaces', values))).id
}

/** Invites the user, who joins with the code. */
export async function addMember(owner: TestUser, workspaceId: string, user: TestUser, role: Role) {
  const invite = { email: user.email, role }
  const { code } = await succeeded(owner.call(`POST /workspaces/${workspaceId}/invites`, invite))
  await succeeded(user.call('POST /invites/accept', { code }))
  return user
}

/**
 * The real server on a loopback port, in memory or on the test PostgreSQL, with limits out of reach.
 * `env` holds further settings, such as those of a `TestStorage` to share or to restart on.
 */
export async function startTestServer(env: Record<string, string> = {}) {
  const storage = await createTestStorage()
  const logged: string[] = []
  const write = (...parts: unknown[]) => void logged.push(format(...parts))
  const config = readConfig({
    DATA_DIR: storage.env.DATA_DIR,
    DATABASE_URL: storage.env.DATABASE_URL || IN_MEMORY,
    HOST: '127.0.0.1',
    RATE_LIMIT_FACTOR: '100000',
    ...env,
  })
  const { server, backend } = await buildServer(config, { log: write, error: write })
  const routes: string[] = []
  server.addHook('onRoute', ({ method, url }) => {
    routes.push(...[method].flat().map((one) => `${one} ${url}`))
  })
  const url = await server.listen({ host: config.host, port: 0 })
  const call = caller(url)

  async function requestLink(email: string): Promise<string> {
    await succeeded(call('POST /auth/magic-link', { email }))
    const mail = logged.findLast((entry) => entry.startsWith(`Mail to ${email},`))
    return /token=(\S+)/.exec(mail!)![1]!
  }

  return {
    url,
    server,
    db: backend.db,
    config,
    routes,
    /** What the server has printed, with the cause of any 500. */
    logged,
    /** Calls with no token. */
    call,
    signUp: (name: string, email?: string) => signUpAt(url, name, email),
    /** Asks for a magic link, and gives its token. */
    requestLink,
    /** Much quicker than `signUp`, since no password is hashed. */
    async signInByLink(email = newAddress()) {
      const token = await requestLink(email)
      return userAt(url, await succeeded(call('POST /auth/redeem', { token })))
    },
    async close() {
      await server.close()
      await storage.remove()
    },
  }
}
