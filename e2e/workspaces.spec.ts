import type { Page } from '@playwright/test'
import {
  chooseWorkspace,
  createSharedWorkspace,
  heading,
  invite,
  inviteAndJoin,
  newEmail,
  openMembers,
  PASSWORD,
  signIn,
  signUp,
  switchWorkspace,
} from './steps/accounts'
import { button, choice, field, fill, openApp, openTab, sheet } from './steps/app'
import { addProperty } from './steps/deals'
import { latestLinkTo } from './support/mail'
import { checkScreen } from './support/screens'
import { expect, test } from './support/test'

/** Whether any file that the browser keeps for the app, databases included, holds this text. */
async function deviceHolds(page: Page, text: string) {
  await page.goto('/health')
  return page.evaluate(async (wanted) => {
    async function search(folder: FileSystemDirectoryHandle): Promise<boolean> {
      for await (const entry of folder.values()) {
        if (entry.kind === 'directory') {
          if (await search(entry)) return true
        } else if ((await (await entry.getFile()).text()).includes(wanted)) return true
      }
      return false
    }
    return search(await navigator.storage.getDirectory())
  }, text)
}

/** The app erases in the background, and notes in the stored account when it has finished. */
const copiesOnDevice = (page: Page) =>
  page.evaluate(() => JSON.parse(localStorage.account).state.copies.length)

async function addAndReturn(page: Page, address: string) {
  await addProperty(page, { address })
  await button(page, 'Back').click()
}

test('an owner invites, changes a role and removes a member', async ({ page, newDevice }) => {
  await signUp(page, 'Olive Owner')
  await button(page, 'Create workspace').click()
  await checkScreen(page, 'workspace-new')
  await button(page, 'Close').click()
  await createSharedWorkspace(page)
  await addAndReturn(page, '12 Alder Lane')

  const sam = await newDevice()
  await inviteAndJoin(page, sam, 'Sam Okafor-Lindqvist de la Fuente', 'Viewer')
  await expect(button(sam, 'Add property')).toBeDisabled()
  await openMembers(sam)
  await expect(sam.getByText('Only an owner can invite people and change roles.')).toBeVisible()
  await expect(button(sam, 'Invite a teammate')).toBeHidden()

  await openMembers(page)
  await button(page, 'Invite a teammate').click()
  await fill(sheet(page), { Email: 'lee@example.com' })
  await checkScreen(page, 'members-invite')
  await button(page, 'Send invite').click()
  await expect(page.getByText(/The invite was emailed/)).toBeVisible()
  await checkScreen(page, 'members-code')
  await page.context().grantPermissions(['clipboard-read', 'clipboard-write'])
  await button(page, 'Copy invite').click()
  await expect(page.getByText('The invite is copied')).toBeVisible()
  const invitation = await page.evaluate(() => navigator.clipboard.readText())
  await button(page, 'Close').click()
  await checkScreen(page, 'members')
  await button(page, 'Withdraw the invite to lee@example.com').click()
  await expect(page.getByRole('group', { name: 'Invited' })).toBeHidden()

  await button(page, /^Olive Owner/).click()
  await choice(page, 'Agent').click()
  await button(page, 'Save role').click()
  await expect(sheet(page).getByRole('alert')).toHaveText(/owner/)
  await button(page, 'Close').click()
  await button(page, 'Discard').click()

  await button(page, /^Sam Okafor/).click()
  await choice(page, 'Agent').click()
  await checkScreen(page, 'members-role')
  await button(page, 'Save role').click()
  await expect(button(page, /^Sam Okafor/)).toContainText('Agent')
  expect(await deviceHolds(sam, '12 Alder Lane')).toBe(true)
  await sam.goto('/')
  await expect(button(sam, 'Add property')).toBeEnabled()

  await button(page, /^Sam Okafor/).click()
  await button(page, 'Remove').click()
  await button(page, 'Remove member').click()
  await expect(button(page, /^Sam Okafor/)).toBeHidden()
  await sam.reload()
  await expect(sam.getByText(/no longer a member of Northside Team/)).toBeVisible()
  await expect(heading(sam, 'Workspaces')).toBeVisible()
  await expect(button(sam, /^Northside/)).toBeHidden()

  await button(sam, 'Join with a code').click()
  await fill(sheet(sam), { 'Invite code': invitation })
  await button(sam, 'Join').click()
  await expect(sheet(sam).getByRole('alert')).toHaveText(/invite/)
  await checkScreen(sam, 'workspace-join')
  await expect.poll(() => copiesOnDevice(sam)).toBe(0)
  expect(await deviceHolds(sam, '12 Alder Lane')).toBe(false)
})

test('a proven mailbox accepts its invite, and waits out a failed download', async ({
  page,
  newDevice,
}) => {
  const email = newEmail('Lee')
  await signUp(page, 'Olive Owner')
  await createSharedWorkspace(page)
  await invite(page, email, 'Coordinator')

  const lee = await newDevice()
  await openApp(lee)
  await lee.request.post('/auth/magic-link', { data: { email } })
  await expect.poll(() => latestLinkTo(email)).toContain('token')
  await lee.goto(latestLinkTo(email))
  await lee.getByRole('link', { name: 'Continue in this browser' }).click()
  await button(lee, 'Sign in').click()
  await fill(sheet(lee), { 'Your name': 'Lee Park', 'New password': PASSWORD })
  await button(lee, 'Set password').click()
  await expect(lee.getByText('From Olive Owner · Coordinator')).toBeVisible()
  await checkScreen(lee, 'workspaces-invited')

  await lee.route('**/sync/**', (route) => route.abort())
  await button(lee, 'Accept the invite to Northside Team').click()
  await expect(lee.getByText('Downloading Northside Team')).toBeVisible()
  await expect(lee.getByText(/could not be reached/)).toBeVisible()
  await checkScreen(lee, 'workspace-download')
  await button(lee, 'Choose another workspace').click()
  await button(lee, /^Northside Team/).click()
  await expect(lee.getByText('Downloading Northside Team').filter({ visible: true })).toBeVisible()
  await lee.unroute('**/sync/**')
  await expect(lee.getByText('No properties yet')).toBeVisible({ timeout: 60_000 })
})

test('five workspaces keep their own records in one browser, and open offline', async ({
  page,
}) => {
  const names = ['Team A', 'Team B', 'Team C', 'Team D']
  await signUp(page, 'Olive Owner')
  for (const name of names) {
    await createSharedWorkspace(page, name)
    await addAndReturn(page, `1 ${name} Road`)
    await openTab(page, 'Settings')
    await button(page, /^Switch workspace/).click()
  }
  await button(page, /^Local/).click()
  await button(page, 'Use on this device').click()
  await addAndReturn(page, '1 Local Road')

  await page.route(/\/(workspaces|sync)/, (route) => route.abort())
  await page.goto('/switch')
  await expect(page.getByText(/Workspaces on this device still open/)).toBeVisible()
  await checkScreen(page, 'workspaces-offline')
  await chooseWorkspace(page, 'Local')
  for (const name of [...names, 'Local']) {
    await switchWorkspace(page, name)
    await expect(page.getByText(/^1 .* Road$/)).toHaveText([`1 ${name} Road`])
    await addAndReturn(page, '2 Next Street')
  }
})

test('signing out warns of unsent work, which only its own user sees and sends', async ({
  page,
  newDevice,
}) => {
  const owner = await newDevice()
  const ownerEmail = await signUp(owner, 'Olive Owner')
  await createSharedWorkspace(owner)
  await addAndReturn(owner, '12 Alder Lane')
  const email = await inviteAndJoin(owner, page, 'Sam Okafor', 'Coordinator')

  await page.route('**/sync/**', (route) => route.abort())
  await addAndReturn(page, '9 Birch Road')
  await page.getByText('12 Alder Lane').click()
  await openTab(page, 'Terms')
  await fill(page, { Price: '412,000' })
  await button(page, 'Back').click()
  await openTab(page, 'Settings')
  await checkScreen(page, 'settings-account')
  await button(page, 'Sign out').click()
  await expect(sheet(page).getByText(/Not sent yet: 1 change/)).toBeVisible()
  await checkScreen(page, 'sign-out')
  await button(page, 'Sign out anyway').click()
  await button(page, 'Sign in').click()
  await page.unroute('**/sync/**')

  await signIn(page, ownerEmail)
  await chooseWorkspace(page, 'Northside Team')
  await expect(page.getByText('12 Alder Lane')).toBeVisible()
  await expect(page.getByText('9 Birch Road')).toBeHidden()
  await page.getByText('12 Alder Lane').click()
  await openTab(page, 'Terms')
  await expect(field(page, 'Price')).toHaveValue('')
  await button(page, 'Back').click()
  await openTab(page, 'Settings')
  await button(page, 'Sign out').click()
  await button(sheet(page), 'Sign out').click()
  await expect.poll(() => copiesOnDevice(page)).toBe(1)

  await button(page, 'Sign in').click()
  await signIn(page, email)
  await chooseWorkspace(page, 'Northside Team')
  await expect(async () => {
    await owner.reload()
    await expect(owner.getByText('9 Birch Road')).toBeVisible({ timeout: 5000 })
  }).toPass()

  // The server stops accepting the token while a form is open.
  await button(page, 'Add property').click()
  const token = await page.evaluate(() => JSON.parse(localStorage['sign-in']).token)
  await page.request.post('/auth/signout', { headers: { Authorization: `Bearer ${token}` } })
  await page.context().setOffline(true)
  await page.context().setOffline(false)
  await expect(page.getByText(/Your sign-in has ended/)).toBeVisible({ timeout: 60_000 })
  await checkScreen(page, 'sign-in-ended')
  await signIn(page, email)
  await expect(page.getByText('9 Birch Road')).toBeVisible()
})
