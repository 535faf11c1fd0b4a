import { readdirSync } from 'node:fs'
import { fireEvent, screen } from 'expo-router/testing-library'
import { keychain } from '../standIns/secureStore'
import { fill, restartApp, see, startApp, tap } from './app'
import { addDealWithReminder } from './deals'
import { documentsPath } from './disk'
import { PASSWORD, type runServer } from './server'

type Server = ReturnType<typeof runServer>
type User = ReturnType<Server['signUp']>

export const storedToken = () => JSON.parse(keychain.get('sign-in')!).token as string

/** The databases, folders and files of shared workspaces. */
export const sharedOnDisk = () =>
  readdirSync(documentsPath(), { recursive: true, encoding: 'utf8' }).filter((name) =>
    /[0-9a-f-]{36}/.test(name),
  )

/** With nothing unsent. Lands in Local. */
export async function signOut() {
  restartApp('/switch')
  await tap('Sign out')
  await see('Sign out?')
  await tap('Sign out')
  await see('1 Local Lane')
}

export function accountSteps(server: Server, now: string) {
  async function signIn(email: string) {
    await fill({ Email: email, 'Server address': server.url })
    // The first is the choice of that name.
    fireEvent.changeText(screen.getAllByLabelText('Password')[1]!, PASSWORD)
    await tap('Sign in')
  }

  function startWorkspace() {
    const owner = server.signUp('Olive Owner')
    const workspace = { name: 'Northside', brokerage: null, region: 'US' }
    const { id } = owner.call('POST /workspaces', { ...workspace, timeZone: 'America/Chicago' })
    const invite = (email: string, role: string) =>
      owner.call(`POST /workspaces/${id}/invites`, { email, role }).code as string
    return { id, owner, invite }
  }

  /** Starts a fresh install, with one deal in Local, inside a workspace that someone else owns. */
  async function startAsMember(
    role: string,
    { id, owner, invite } = startWorkspace(),
    member: User = server.signUp('Dana Reyes'),
  ) {
    member.call('POST /invites/accept', { code: invite(member.email, role) })
    await startApp({ now })
    await addDealWithReminder('1 Local Lane')
    restartApp('/sign-in')
    await signIn(member.email)
    await tap(/^Northside/)
    await see('No properties yet')
    return { owner, member, memberRoute: `/workspaces/${id}/members/${member.id}` }
  }

  return { signIn, startWorkspace, startAsMember }
}
