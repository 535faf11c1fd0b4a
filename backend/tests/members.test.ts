import { afterAll, afterEach, beforeEach, expect, test, vi } from 'vitest'
import { DAY_MS } from '../src/core/time'
import { addMember, createWorkspace, newAddress, startTestServer, type TestUser } from './support'

const api = await startTestServer()
afterAll(() => api.close())
afterEach(() => void vi.useRealTimers())

let owner: TestUser
let workspaceId: string
beforeEach(async () => {
  owner = await api.signInByLink()
  workspaceId = await createWorkspace(owner)
})

const invite = async (email: string, role = 'agent', by = owner) =>
  (await by.call(`POST /workspaces/${workspaceId}/invites`, { email, role })).body
const join = (user: TestUser, code: string) => user.call('POST /invites/accept', { code })
const setRole = (by: TestUser, user: TestUser, role: string) =>
  by.call(`PATCH /workspaces/${workspaceId}/members/${user.id}`, { role })
const remove = (by: TestUser, user: TestUser) =>
  by.call(`DELETE /workspaces/${workspaceId}/members/${user.id}`)
const listing = async (by = owner) => (await by.call(`GET /workspaces/${workspaceId}/members`)).body
const picker = async (user: TestUser) => (await user.call('GET /workspaces')).body

test('whoever creates a workspace owns it', async () => {
  expect((await picker(owner)).workspaces).toEqual([
    { id: workspaceId, name: 'Lakeside team', brokerage: 'Lakeside Realty', role: 'owner' },
  ])
})

test('registering an invited address is not enough to join, and its code is', async () => {
  const { id, email, code, invitation, isMailed } = await invite(newAddress(), 'viewer')
  expect(isMailed).toBe(false)
  const claimer = await api.signUp('Sam', email)
  expect(await picker(claimer)).toMatchObject({ workspaces: [], invites: [] })
  expect((await claimer.call(`POST /invites/${id}/accept`)).status).toBe(403)

  expect((await join(claimer, invitation)).body).toMatchObject({ id: workspaceId, role: 'viewer' })
  expect((await picker(claimer)).account.isEmailProven).toBe(false)
  expect(await join(await api.signInByLink(), code)).toMatchObject({
    status: 410,
    body: { field: 'code' },
  })
})

test('a proven mailbox sees its invites and joins with no code, and another cannot', async () => {
  const { id, email, code, expiresAt } = await invite(newAddress())
  const [sam, other] = [await api.signInByLink(email), await api.signInByLink()]
  expect((await picker(sam)).invites).toEqual([
    { id, workspaceName: 'Lakeside team', invitedBy: owner.name, role: 'agent', expiresAt },
  ])
  expect((await other.call(`POST /invites/${id}/accept`)).status).toBe(410)
  expect((await sam.call(`POST /invites/${id}/accept`)).status).toBe(200)
  expect(await picker(sam)).toMatchObject({ workspaces: [{ role: 'agent' }], invites: [] })
  expect((await join(other, code)).status).toBe(410)
})

test('a code can be typed loosely, and lets in one person however many try at once', async () => {
  const { code } = await invite(newAddress())
  const typed = ` ${code.toLowerCase().replaceAll('-', ' ').replaceAll('0', 'o')} `
  const users = await Promise.all(Array.from({ length: 8 }, () => api.signInByLink()))
  const answers = await Promise.all(users.map((user) => join(user, typed)))
  expect(answers.map(({ status }) => status).sort()).toEqual([200, ...Array(7).fill(410)])
})

test('a code ends when it is replaced, withdrawn or a week old', async () => {
  const sam = await api.signInByLink()
  const replaced = await invite(sam.email)
  const withdrawn = await invite(sam.email, 'viewer')
  expect((await listing()).invites).toEqual([
    { id: withdrawn.id, email: sam.email, role: 'viewer', expiresAt: withdrawn.expiresAt },
  ])
  expect((await join(sam, replaced.code)).status).toBe(410)
  await owner.call(`DELETE /workspaces/${workspaceId}/invites/${withdrawn.id}`)
  expect((await join(sam, withdrawn.code)).status).toBe(410)

  const old = await invite(sam.email)
  vi.setSystemTime(Date.now() + 7 * DAY_MS)
  expect((await join(sam, old.code)).status).toBe(410)
  expect((await picker(sam)).invites).toEqual([])
})

test("an owner cannot withdraw another workspace's invite through their own", async () => {
  const { id } = await invite(newAddress())
  const outsider = await api.signInByLink()
  await outsider.call(`DELETE /workspaces/${await createWorkspace(outsider)}/invites/${id}`)
  expect((await listing()).invites).toHaveLength(1)
})

test('an invite never changes the role of a member, and only owners see invites', async () => {
  const agent = await addMember(owner, workspaceId, await api.signInByLink(), 'agent')
  expect(await invite(agent.email)).toMatchObject({ field: 'email' })
  const { code } = await invite(newAddress(), 'viewer')
  expect((await join(owner, code)).status).toBe(409)
  expect(await listing(agent)).toMatchObject({
    members: [{ role: 'owner' }, { role: 'agent' }],
    invites: [],
  })
})

test('a role change and a removal hold at once and reach the feed, and a new invite lets them back', async () => {
  const sam = await addMember(owner, workspaceId, await api.signInByLink(), 'agent')
  const inFeed = async () => (await owner.pull(workspaceId)).find(({ id }) => id === sam.id)
  await setRole(owner, sam, 'viewer')
  expect(await inFeed()).toMatchObject({ record: { role: 'viewer', status: 'active' } })

  await remove(owner, sam)
  expect(await inFeed()).toMatchObject({ record: { status: 'removed' } })
  expect(await listing(sam)).toMatchObject({ isRemoved: true })
  expect(await listing(await api.signInByLink())).toEqual({ message: expect.any(String) })
  expect((await picker(sam)).workspaces).toEqual([])
  expect((await setRole(owner, sam, 'agent')).status).toBe(404)

  await addMember(owner, workspaceId, sam, 'coordinator')
  expect((await picker(sam)).workspaces).toMatchObject([{ role: 'coordinator' }])
})

test('a removed owner cannot come back with a code that they made', async () => {
  const partner = await addMember(owner, workspaceId, await api.signInByLink(), 'owner')
  const { code } = await invite(newAddress(), 'owner', partner)
  await remove(owner, partner)
  expect((await join(partner, code)).status).toBe(410)
})

test('the last owner cannot be removed or demoted', async () => {
  await addMember(owner, workspaceId, await api.signInByLink(), 'coordinator')
  expect((await remove(owner, owner)).status).toBe(409)
  expect((await setRole(owner, owner, 'agent')).status).toBe(409)
  expect((await setRole(owner, owner, 'owner')).status).toBe(204)
})

test.for(['themselves', 'each other'])(
  'of six owners who oust %s at once, one stays',
  async (whom) => {
    const owners = [owner]
    while (owners.length < 6) {
      owners.push(await addMember(owner, workspaceId, await api.signInByLink(), 'owner'))
    }
    const watcher = await addMember(owner, workspaceId, await api.signInByLink(), 'viewer')
    const answers = await Promise.all(
      owners.flatMap((by, place) =>
        owners
          .filter((user) => (user === by) === (whom === 'themselves'))
          .map((user) => (place % 2 ? remove(by, user) : setRole(by, user, 'agent'))),
      ),
    )
    expect(answers.filter(({ status }) => status >= 500)).toEqual([])
    const { members } = await listing(watcher)
    expect(members.filter(({ role }: { role: string }) => role === 'owner')).toHaveLength(1)
  },
)
