import { SYNC_PROTOCOL } from '@deal-workspace/shared'
import { describe, expect, test } from 'vitest'
import {
  createWorkspace,
  newAddress,
  succeeded,
  TEST_PASSWORD,
  testFile,
  type Answer,
  type TestUser,
} from '../support'
import {
  api,
  editors,
  everyone,
  members,
  openOffice,
  owners,
  refusalFor,
  signedIn,
  storedState,
  users,
  type Who,
} from './office'

/** Does the set-up, and gives the call that is judged. */
type Prepare = (user: TestUser, workspaceId: string) => Promise<() => Promise<Answer>>

const { owner, viewer } = users
const { email: registered } = await api.signUp('Dana')
const password = TEST_PASSWORD

const send =
  (request: (workspaceId: string) => Parameters<TestUser['call']>): Prepare =>
  async (user, workspaceId) =>
  () =>
    user.call(...request(workspaceId))

const invite = (workspaceId: string, email = newAddress()) =>
  succeeded(owner.call(`POST /workspaces/${workspaceId}/invites`, { email, role: 'viewer' }))

const download =
  (method: string): Prepare =>
  async (user, workspaceId) => {
    const { path, bytes } = testFile(workspaceId)
    await succeeded(owner.call(`PUT ${path}`, bytes))
    return () => user.call(`${method} ${path}`)
  }

/** For the routes that use up a sign-in. */
const signInAgain = (user: TestUser) => (user.token ? api.signInByLink(user.email) : user)

const routes: Record<string, [allowed: Who[], prepare: Prepare]> = {
  'GET /health': [everyone, send(() => ['GET /health'])],
  'POST /auth/signup': [
    everyone,
    send(() => ['POST /auth/signup', { name: 'Sam', email: newAddress(), password }]),
  ],
  'POST /auth/signin': [
    everyone,
    send(() => ['POST /auth/signin', { email: registered, password }]),
  ],
  'POST /auth/magic-link': [
    everyone,
    send(() => ['POST /auth/magic-link', { email: newAddress() }]),
  ],
  'GET /auth/link': [everyone, send(() => [`GET /auth/link?token=${'a'.repeat(43)}`])],
  'POST /auth/redeem': [
    everyone,
    async (user) => {
      const token = await api.requestLink(newAddress())
      return () => user.call('POST /auth/redeem', { token })
    },
  ],
  'POST /auth/refresh': [signedIn, send(() => ['POST /auth/refresh'])],
  'POST /auth/signout': [
    signedIn,
    async (user) => {
      const { call } = await signInAgain(user)
      return () => call('POST /auth/signout')
    },
  ],
  'POST /auth/password': [signedIn, send(() => ['POST /auth/password', { password }])],
  'GET /workspaces': [signedIn, send(() => ['GET /workspaces'])],
  'POST /workspaces': [
    signedIn,
    send(() => [
      'POST /workspaces',
      { name: 'Own', brokerage: null, region: null, timeZone: 'UTC' },
    ]),
  ],
  'GET /workspaces/:workspaceId/members': [
    members,
    send((id) => [`GET /workspaces/${id}/members`]),
  ],
  'PATCH /workspaces/:workspaceId/members/:userId': [
    owners,
    send((id) => [`PATCH /workspaces/${id}/members/${viewer.id}`, { role: 'owner' }]),
  ],
  'DELETE /workspaces/:workspaceId/members/:userId': [
    owners,
    send((id) => [`DELETE /workspaces/${id}/members/${viewer.id}`]),
  ],
  'POST /workspaces/:workspaceId/invites': [
    owners,
    send((id) => [`POST /workspaces/${id}/invites`, { email: newAddress(), role: 'owner' }]),
  ],
  'DELETE /workspaces/:workspaceId/invites/:inviteId': [
    owners,
    async (user, workspaceId) => {
      const { id } = await invite(workspaceId)
      return () => user.call(`DELETE /workspaces/${workspaceId}/invites/${id}`)
    },
  ],
  'POST /invites/accept': [
    signedIn,
    async (user) => {
      const { code } = await inviteElsewhere(user)
      return () => user.call('POST /invites/accept', { code })
    },
  ],
  'POST /invites/:inviteId/accept': [
    signedIn,
    async (user) => {
      const { id } = await inviteElsewhere(user)
      return () => user.call(`POST /invites/${id}/accept`)
    },
  ],
  'GET /sync/pull': [
    members,
    send((id) => [`GET /sync/pull?workspaceId=${id}&protocol=${SYNC_PROTOCOL}`]),
  ],
  'POST /sync/push': [
    members,
    send((workspaceId) => [
      'POST /sync/push',
      { workspaceId, protocol: SYNC_PROTOCOL, actions: [] },
    ]),
  ],
  'PUT /files/:key': [
    editors,
    send((id) => {
      const { path, bytes } = testFile(id)
      return [`PUT ${path}`, bytes]
    }),
  ],
  'GET /files/:key': [members, download('GET')],
  'HEAD /files/:key': [members, download('HEAD')],
}

async function inviteElsewhere({ email }: TestUser) {
  const host = await api.signInByLink()
  const route = `POST /workspaces/${await createWorkspace(host)}/invites`
  return succeeded(host.call(route, { email, role: 'viewer' }))
}

test('the table names every route of the API', () => {
  // "*" is the web app's files and the CORS preflight. Fastify adds a HEAD for each GET.
  const served = api.routes.filter((route) => !route.endsWith('*'))
  const isListed = (route: string) => route in routes || route.replace('HEAD', 'GET') in routes
  expect(served.filter((route) => !isListed(route))).toEqual([])
  expect(served).toEqual(expect.arrayContaining(Object.keys(routes)))
})

describe.for(Object.entries(routes))('$0', ([, [allowed, prepare]]) => {
  test.for(everyone)('as %s', async (who) => {
    const workspaceId = await openOffice()
    const call = await prepare(users[who], workspaceId)
    const before = await storedState(workspaceId)
    const { status } = await call()
    if (allowed.includes(who)) {
      expect(status).toBeOneOf([200, 201, 202, 204])
    } else {
      expect(status).toBe(refusalFor(who))
      expect(await storedState(workspaceId)).toBe(before)
    }
  })
})
