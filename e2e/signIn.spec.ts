import type { Page } from '@playwright/test'
import { heading, newEmail, PASSWORD, signIn, signUp } from './steps/accounts'
import { button, choice, fill, openApp, openTab, sheet, startApp } from './steps/app'
import { addProperty } from './steps/deals'
import { latestLinkTo } from './support/mail'
import { checkScreen } from './support/screens'
import { expect, test } from './support/test'

function recordCalls(page: Page) {
  const calls: string[] = []
  page.on('request', (request) => {
    if (request.resourceType() === 'xhr') calls.push(request.url())
  })
  return calls
}

test('local use calls no server, and sign-in says what is wrong and keeps what was typed', async ({
  page,
  context,
  baseURL,
}) => {
  const calls = recordCalls(page)
  await startApp(page)
  await addProperty(page)
  await page.goto('/sign-in')
  await expect(page.getByLabel('Server address')).toHaveValue(baseURL!)
  await checkScreen(page, 'sign-in')
  expect(calls).toEqual([])

  await choice(page, 'New account').click()
  await fill(page, { Email: 'dana', Password: 'short', 'Server address': 'http://deals.example' })
  await button(page, 'Create account').click()
  await expect(page.getByRole('alert')).toHaveText([
    'Fill this in.',
    /^Enter an email address/,
    'Use at least 10 characters.',
    /^Use an https:/,
  ])
  await checkScreen(page, 'sign-up-errors')

  const email = newEmail('Dana')
  await choice(page, 'Password').click()
  await fill(page, { 'Server address': ` ${new URL(baseURL!).host}/sign-in ` })
  await signIn(page, email)
  await expect(page.getByRole('alert')).toHaveText(/password/)

  await choice(page, 'New account').click()
  await fill(page, { 'Your name': 'Dana Reyes' })
  await context.setOffline(true)
  await button(page, 'Create account').click()
  await expect(page.getByRole('alert')).toHaveText(/could not be reached/)
  await context.setOffline(false)
  await button(page, 'Create account').click()
  await expect(page.getByText(email)).toBeVisible()

  await button(page, /^Local/).click()
  await expect(page.getByText('12 Alder Lane')).toBeVisible()
  calls.length = 0
  await page.reload()
  await addProperty(page, { address: '9 Birch Road' })
  expect(calls).toEqual([])
})

test('a mailed link signs in from a new tab, once, and replaces a password set in advance', async ({
  page,
  context,
  newDevice,
}) => {
  const squatter = await newDevice()
  const email = await signUp(squatter, 'Someone Else')

  await openApp(page)
  await checkScreen(page, 'onboarding')
  await button(page, 'Sign in').click()
  await choice(page, 'Email link').click()
  await fill(page, { Email: email })
  await button(page, 'Email me a link').click()
  await expect(page.getByText(/A link is on its way/)).toBeVisible()
  await checkScreen(page, 'link-sent')

  const tab = await context.newPage()
  await tab.goto(latestLinkTo(email))
  await tab.getByRole('link', { name: 'Continue in this browser' }).click()
  await expect(tab.getByText(/^Sign in to localhost/)).toBeVisible()
  await expect(tab.getByText(/not the server that this device uses/)).toBeHidden()
  const link = tab.url()
  await button(tab, 'Sign in').click()
  await fill(sheet(tab), { 'Your name': 'Dana Reyes', 'New password': 'a brand new password' })
  await checkScreen(tab, 'new-password')
  await button(tab, 'Set password').click()
  await expect(sheet(tab)).toBeHidden()
  expect(tab.url()).not.toContain('token')
  await tab.close()

  // The first tab holds the database, and follows the sign-in.
  await expect(heading(page, 'Workspaces')).toBeVisible()
  await expect(page.getByText('Dana Reyes')).toBeVisible()

  await page.goto(link)
  await button(page, 'Sign in').click()
  await expect(page.getByText('This link does not work')).toBeVisible()

  await squatter.reload()
  await button(squatter, /^Sign in/).click()
  await signIn(squatter, email, PASSWORD)
  await expect(squatter.getByRole('alert').filter({ hasText: /password/ })).toBeVisible()
  await signIn(squatter, email, 'a brand new password')
  await button(squatter, /^Local/).click()
  await button(squatter, 'Use on this device').click()
  await openTab(squatter, 'Settings')
})

test('a link to an unknown server sends nothing unasked, and a cut link says so', async ({
  page,
}) => {
  const calls = recordCalls(page)
  const token = 'a'.repeat(43)
  await openApp(page, `/sign-in?server=https://deals.invalid&token=${token}`)
  await expect(page.getByText(/^deals.invalid is not the server that this device/)).toBeVisible()
  await checkScreen(page, 'link-unknown-server')

  await page.goto(`/sign-in?server=https://deals.invalid&token=${token.slice(9)}`)
  await expect(page.getByText('It is incomplete. Ask for a new one.')).toBeVisible()
  await button(page, 'Go to sign in').click()
  await expect(page.getByLabel('Server address')).toHaveValue(/localhost/)
  expect(calls).toEqual([])
})
