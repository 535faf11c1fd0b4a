import { randomUUID } from 'node:crypto'
import { expect, type Page } from '@playwright/test'
import { button, choice, fill, openApp, openTab, sheet } from './app'

export const PASSWORD = 'correct horse battery'

/** Every test shares one server, so each person has an address of their own. */
export const newEmail = (name: string) =>
  `${name.split(' ')[0]!.toLowerCase()}.${randomUUID().slice(0, 6)}@example.com`

export const heading = (page: Page, name: string) =>
  page.getByRole('heading', { name, level: 1, exact: true })

/** On the sign-in screen, makes an account and lands on the Workspace Picker. */
export async function createAccount(page: Page, name: string, email = newEmail(name)) {
  await choice(page, 'New account').click()
  await fill(page, { 'Your name': name, Email: email, Password: PASSWORD })
  await button(page, 'Create account').click()
  await expect(heading(page, 'Workspaces')).toBeVisible()
  return email
}

/** Opens a fresh install and makes an account. Lands on the Workspace Picker, and gives the email. */
export async function signUp(page: Page, name: string, email?: string) {
  await openApp(page)
  await button(page, 'Sign in').click()
  return createAccount(page, name, email)
}

/** On the sign-in screen. */
export async function signIn(page: Page, email: string, password = PASSWORD) {
  await fill(page, { Email: email, Password: password })
  await button(page, 'Sign in').click()
}

/** From the Workspace Picker. Lands on the new workspace's Deals List. */
export async function createSharedWorkspace(page: Page, name = 'Northside Team') {
  await button(page, 'Create workspace').click()
  await fill(sheet(page), { 'Workspace name': name, 'Brokerage name': 'Harbor Realty' })
  await button(page, 'Create').click()
  await expect(page.getByText('No properties yet')).toBeVisible()
}

/** From a home tab. */
export async function openMembers(page: Page) {
  await openTab(page, 'Settings')
  await button(page, /^Members/).click()
}

/** From the Deals List. `Local` or a shared workspace's name. */
export async function switchWorkspace(page: Page, name: string) {
  await openTab(page, 'Settings')
  await button(page, /^Switch workspace/).click()
  await chooseWorkspace(page, name)
}

/** On the Workspace Picker. Lands on the Deals List. */
export async function chooseWorkspace(page: Page, name: string) {
  await button(page, new RegExp(`^${name}`)).click()
  await expect(heading(page, 'Deals')).toBeVisible()
}

/** From a home tab, and back to the Deals List. Gives the code. */
export async function invite(owner: Page, email: string, role: string) {
  await openMembers(owner)
  await button(owner, 'Invite a teammate').click()
  await fill(sheet(owner), { Email: email })
  await choice(sheet(owner), role).click()
  await button(owner, 'Send invite').click()
  const code = await sheet(owner)
    .getByText(/^\w{4}(-\w{4}){3}$/)
    .innerText()
  await button(owner, 'Close').click()
  await button(owner, 'Back').click()
  await openTab(owner, 'Deals')
  return code
}

/** From the Workspace Picker. Lands on the Deals List. */
async function joinWithCode(page: Page, code: string) {
  await button(page, 'Join with a code').click()
  await fill(sheet(page), { 'Invite code': code })
  await button(page, 'Join').click()
  await expect(heading(page, 'Deals')).toBeVisible()
}

/**
 * With the owner on a home tab, signs a teammate up on a page from `newDevice()` and brings them
 * in. Both end on the Deals List. Gives the teammate's email.
 */
export async function inviteAndJoin(owner: Page, device: Page, name: string, role: string) {
  const email = newEmail(name)
  const [code] = await Promise.all([invite(owner, email, role), signUp(device, name, email)])
  await joinWithCode(device, code)
  return email
}
