import { existsSync } from 'node:fs'
import AsyncStorage from '@react-native-async-storage/async-storage'
import { extractExpoPathFromURL } from 'expo-router/build/fork/extractPathFromURL'
import { act, screen, waitFor } from 'expo-router/testing-library'
import { Share } from 'react-native'
import { useAccount } from '@/services/account'
import appConfig from '../app.config'
import { calendarEvents } from './standIns/calendar'
import { fetchNow, network } from './standIns/network'
import { notifications, ringDueReminders, tapReminder } from './standIns/notifee'
import { keychain } from './standIns/secureStore'
import { sharedFiles } from './standIns/sharing'
import { nativeSqlite } from './standIns/sqlite'
import { accountSteps, sharedOnDisk, signOut, storedToken } from './support/accounts'
import {
  choose,
  fill,
  launchApp,
  leaveAndReturn,
  openTab,
  quitApp,
  restartApp,
  see,
  tap,
} from './support/app'
import { setClock } from './support/clock'
import { addDealWithReminder, enterTerms, remindedAddresses } from './support/deals'
import { cachePath, wipeDisk } from './support/disk'
import { PASSWORD, runServer } from './support/server'

const server = runServer()
const now = '2025-03-03T18:00:00Z'
const { signIn, startAsMember } = accountSteps(server, now)

async function addToCalendar() {
  await openTab('Deadlines')
  await tap(/^Inspection/)
  await tap('Add to Calendar')
  await see('1 date in your calendar')
}

test('a mailed link opens the app, the token is renewed in the keychain, and a reinstall clears it', async () => {
  const email = 'dana@example.com'
  server.call('POST /auth/magic-link', { email })
  await waitFor(() => expect(server.linkTo(email)).toBeDefined())
  const linkPage = fetchNow(server.linkTo(email)!, { method: 'GET', headers: {} })!.text
  const appLink = new RegExp(`href="(${appConfig.scheme}://[^"]+)"`).exec(linkPage)![1]!
  setClock(now)
  launchApp(`/${extractExpoPathFromURL([], appLink.replace(/&(amp|#38);/g, '&'))}`)
  await see(/is not the server that this device uses/)
  expect(network.requests).toEqual([])
  await tap('Sign in')
  await fill({ 'Your name': 'Dana Reyes', 'New password': PASSWORD })
  await tap('Set password')

  await tap('Create workspace')
  await fill({ 'Workspace name': 'Northside' })
  await tap('Create')
  await see('No properties yet')
  const firstToken = storedToken()
  expect(await AsyncStorage.getItem('account')).not.toContain(firstToken)

  setClock('2025-03-05T18:00:00Z')
  restartApp('/members')
  await tap('Invite a teammate')
  await fill({ Email: 'sam@example.com' })
  await choose('Viewer')
  await tap('Send invite')
  await see('No email was sent, so pass the invite on yourself.')
  const code = (await see(/^\w{4}(-\w{4}){3}$/)).props.children
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' })
  await tap('Share invite')
  expect(share).toHaveBeenCalledWith({ message: expect.stringContaining(code) })
  expect(storedToken()).not.toBe(firstToken)

  quitApp()
  wipeDisk()
  useAccount.setState(useAccount.getInitialState())
  await AsyncStorage.clear()
  launchApp()
  await see('Use on this device')
  expect(keychain.size).toBe(0)
})

test('reminders span the workspaces, and a removal leaves nothing behind', async () => {
  const { owner, memberRoute } = await startAsMember('coordinator')
  await addDealWithReminder('2 Shared Street')
  await addToCalendar()
  expect(remindedAddresses().sort()).toEqual(['1 Local Lane', '2 Shared Street'])
  expect(sharedOnDisk()).not.toEqual([])

  restartApp()
  await see('2 Shared Street')
  for (const address of ['1 Local Lane', '2 Shared Street']) {
    const { notification } = [...notifications.triggers.values()].find((trigger) =>
      trigger.notification.body!.includes(address),
    )!
    await act(async () => tapReminder(notification))
    await screen.findAllByText(address, { includeHiddenElements: true })
    await see('Add to Calendar')
  }

  owner.call(`DELETE ${memberRoute}`)
  await leaveAndReturn()
  await see(/You are no longer a member of Northside/)
  await waitFor(() => expect(sharedOnDisk()).toEqual([]))
  expect(remindedAddresses()).toEqual(['1 Local Lane'])
  expect(calendarEvents()).toEqual([])
  await tap(/^Local/)
  await see('1 Local Lane')
})

test('signing out takes away the reminders that rang and the last shared file', async () => {
  await startAsMember('coordinator')
  await addDealWithReminder('2 Shared Street')
  await tap('Generate')
  await tap(/^Summary/)
  await waitFor(() => expect(sharedFiles).toHaveLength(1))
  expect(existsSync(cachePath('outbox'))).toBe(true)
  setClock('2025-03-13T18:00:00Z')
  ringDueReminders()
  const showing = () => [...notifications.displayed.values()].map(({ body }) => body).join()
  expect(showing()).toContain('2 Shared Street')

  await signOut()
  await waitFor(() => expect(sharedOnDisk()).toEqual([]))
  expect(showing()).toContain('1 Local Lane')
  expect(showing()).not.toContain('2 Shared Street')
  expect(existsSync(cachePath('outbox'))).toBe(false)
})

test.each(['before', 'after'])(
  'an erase that is cut short %s the database goes is finished at the next launch',
  async (moment) => {
    const { owner, memberRoute } = await startAsMember('coordinator')
    await addDealWithReminder('2 Shared Street')
    const { deleteDatabaseAsync: erase } = nativeSqlite
    const cutShort = jest
      .spyOn(nativeSqlite, 'deleteDatabaseAsync')
      .mockImplementationOnce(async (path) => {
        if (moment === 'after') await erase(path)
        await new Promise(() => undefined)
      })
    owner.call(`DELETE ${memberRoute}`)
    await leaveAndReturn()
    await waitFor(() => expect(cutShort).toHaveBeenCalled())
    cutShort.mockRestore()
    expect(sharedOnDisk().length > 0).toBe(moment === 'before')

    network.isOnline = false
    restartApp()
    await see('1 Local Lane')
    await waitFor(() => expect(useAccount.getState().copies).toEqual([]))
    expect(sharedOnDisk()).toEqual([])
    expect(remindedAddresses()).toEqual(['1 Local Lane'])
  },
)

test('a deadline copied from Local rings once, and twice only when the two differ', async () => {
  await startAsMember('agent')
  restartApp('/switch')
  await tap(/^Local/)
  await openTab('Settings')
  await tap(/^Copy to workspace/)
  await tap(/1 Local Lane/, 'checkbox')
  await tap('Copy 1 deal')
  await see('1 deal copied')
  const { key } = useAccount.getState().copies[0]!
  await waitFor(() =>
    expect([...notifications.triggers.keys()]).toEqual([expect.stringContaining(key)]),
  )

  restartApp()
  await tap(/1 Local Lane/)
  await enterTerms({ 'Inspection days': '12' })
  await tap('Confirm dates')
  await waitFor(() => expect(remindedAddresses()).toEqual(['1 Local Lane', '1 Local Lane']))
})

test('unsent work waits for its own user, through an ended sign-in and another user, and reminders follow the role', async () => {
  const { owner, member, memberRoute } = await startAsMember('agent')
  network.isOnline = false
  await addDealWithReminder('2 Shared Street')
  await addToCalendar()

  server.call('POST /auth/signout', {}, storedToken())
  network.isOnline = true
  await leaveAndReturn()
  await see(/Your sign-in has ended/)
  expect(keychain.size).toBe(0)
  expect(remindedAddresses()).toContain('2 Shared Street')

  await signIn(owner.email)
  await tap(/^Northside/)
  await see('No properties yet')
  await waitFor(() => expect(calendarEvents()).toEqual([]))
  expect(remindedAddresses()).toEqual(['1 Local Lane'])

  await signOut()
  restartApp('/sign-in')
  await signIn(member.email)
  await tap(/^Northside/)
  await see('2 Shared Street')
  await waitFor(() => expect(calendarEvents()).toHaveLength(1))

  restartApp('/sign-in')
  await signIn(owner.email)
  await tap(/^Northside/)
  await see('2 Shared Street')
  await waitFor(() => expect(remindedAddresses()).toContain('2 Shared Street'))
  owner.call(`PATCH ${memberRoute}`, { role: 'owner' })
  owner.call(`PATCH ${memberRoute.replace(member.id, owner.id)}`, { role: 'agent' })
  await leaveAndReturn()
  await waitFor(() => expect(remindedAddresses()).toEqual(['1 Local Lane']))
})
