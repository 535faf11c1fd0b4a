import { SYNC_PROTOCOL } from '@deal-workspace/shared'
import { waitFor } from 'expo-router/testing-library'
import { useAccount } from '@/services/account'
import { network } from './standIns/network'
import { accountSteps, sharedOnDisk, signOut } from './support/accounts'
import { fill, gone, leaveAndReturn, restartApp, see, tap } from './support/app'
import { addProperty } from './support/deals'
import { PASSWORD, runServer } from './support/server'

const server = runServer()
const { signIn, startAsMember, startWorkspace } = accountSteps(server, '2025-03-03T18:00:00Z')

function serverHolds({ id, owner }: ReturnType<typeof startWorkspace>, address: string) {
  const page = owner.call(`GET /sync/pull?workspaceId=${id}&protocol=${SYNC_PROTOCOL}`)
  return JSON.stringify(page.items).includes(`"address":"${address}"`)
}

async function addSyncedDeal() {
  await addProperty('2 Shared Street')
  restartApp()
  await tap('Sync status')
  await see('Up to date')
  await tap('Close')
}

const isShelved = () => useAccount.getState().copies.every(({ fate }) => !fate)

test('a device says that its server was restored, and sends what the server lost', async () => {
  const workspace = startWorkspace()
  await startAsMember('agent', workspace)
  const restore = server.backUp()
  await addSyncedDeal()
  await restore()
  expect(serverHolds(workspace, '2 Shared Street')).toBe(false)

  network.blocks = '/sync/push'
  await leaveAndReturn()
  await tap(/^Sync status/)
  await see(/The server was restored from a backup/)
  network.blocks = null
  await tap('Sync now')
  await gone(/The server was restored from a backup/)
  expect(serverHolds(workspace, '2 Shared Street')).toBe(true)

  await signOut()
  await waitFor(() => expect(sharedOnDisk()).toEqual([]))
})

test('a copy outlasts signing out where the server has lost the membership', async () => {
  const workspace = startWorkspace()
  const member = server.signUp('Dana Reyes')
  const restore = server.backUp()
  await startAsMember('agent', workspace, member)
  await addSyncedDeal()
  await restore()
  await leaveAndReturn()
  await see(/Your sign-in has ended/)
  await signIn(member.email)
  await see('This workspace is not syncing')
  await tap('Details')
  await see(/Ask an owner to invite you again/)

  restartApp('/switch')
  await tap('Sign out')
  await see(/a hidden copy is kept for you/)
  await tap('Sign out')
  await see('1 Local Lane')
  await waitFor(() => expect(isShelved()).toBe(true))
  restartApp('/sign-in')
  await signIn(member.email)
  await see('Kept on this device')
  await tap(/^Northside/)
  await see('2 Shared Street')

  member.call('POST /invites/accept', { code: workspace.invite(member.email, 'agent') })
  await leaveAndReturn()
  await waitFor(() => expect(serverHolds(workspace, '2 Shared Street')).toBe(true))
  await gone('This workspace is not syncing')
})

test('a copy whose account was lost passes to whoever proves its mailbox, and nobody else', async () => {
  const workspace = startWorkspace()
  const restore = server.backUp()
  const { email } = (await startAsMember('agent', workspace)).member
  await addSyncedDeal()
  await restore()
  await leaveAndReturn()
  await see(/Your sign-in has ended/)

  server.call('POST /auth/signup', { email, password: PASSWORD, name: 'Not Proven' })
  await signIn(email)
  await see('Not Proven')
  await waitFor(() => expect(isShelved()).toBe(true))
  restartApp('/switch')
  await see('Not Proven')
  await gone('Northside')

  server.call('POST /auth/magic-link', { email })
  await waitFor(() => expect(server.linkTo(email)).toBeDefined())
  const token = new URL(server.linkTo(email)!).searchParams.get('token')!
  restartApp(`/sign-in?${new URLSearchParams({ server: server.url, token })}`)
  await tap('Sign in')
  await fill({ 'Your name': 'Dana Reyes', 'New password': PASSWORD })
  await tap('Set password')
  await see('Kept on this device')
  await tap(/^Northside/)
  await see('2 Shared Street')

  restartApp('/switch')
  await tap('Join with a code')
  await fill({ 'Invite code': workspace.invite(email, 'coordinator') })
  await tap('Join')
  await waitFor(() => expect(serverHolds(workspace, '2 Shared Street')).toBe(true))
  await see('2 Shared Street')
})
