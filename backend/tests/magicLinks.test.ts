import { afterAll, afterEach, expect, test, vi } from 'vitest'
import { HOUR_MS, MINUTE_MS } from '../src/core/time'
import { createWorkspace, newAddress, startTestServer, TEST_PASSWORD, userAt } from './support'

const api = await startTestServer({ PUBLIC_URL: 'https://deals.example.com' })
afterAll(() => api.close())
afterEach(() => void vi.useRealTimers())

const password = 'a brand new password'
const redeem = (token: string) => api.call('POST /auth/redeem', { token })
const signIn = (email: string, password: string) =>
  api.call('POST /auth/signin', { email, password })

test('a link is printed and never returned, whether or not the address has an account', async () => {
  for (const email of [(await api.signInByLink()).email, newAddress()]) {
    const answer = await api.call(
      'POST /auth/magic-link',
      { email },
      { 'X-Forwarded-Host': 'elsewhere.example', 'X-Forwarded-Proto': 'http' },
    )
    expect(answer).toMatchObject({ status: 202, body: '' })
    expect(api.logged.at(-1)).toContain(email)
    expect(api.logged.at(-1)).toContain('\nhttps://deals.example.com/auth/link?token=')
  }
})

test('opening a link spends nothing, and leads on to the phone app and the browser', async () => {
  const token = await api.requestLink(newAddress())
  const page = await api.call(`GET /auth/link?token=${token}&server=https://elsewhere.example`)
  const query = `server=https%3A%2F%2Fdeals.example.com&#38;token=${token}`
  expect(page.body).toContain(`href="dealworkspace://sign-in?${query}"`)
  expect(page.body).toContain(`href="/sign-in?${query}"`)
  expect((await redeem(token)).status).toBe(200)

  const broken = await api.call('GET /auth/link?token="><b>')
  expect(broken).toMatchObject({ status: 400, body: expect.stringContaining('incomplete') })
  expect(broken.body).not.toContain('<b>')
})

test('a link works once, also when redeemed twice at once, and for 15 minutes', async () => {
  const token = await api.requestLink(newAddress())
  const answers = await Promise.all([redeem(token), redeem(token), redeem(token)])
  expect(answers.map(({ status }) => status).sort()).toEqual([200, 410, 410])

  const late = await api.requestLink(newAddress())
  vi.setSystemTime(Date.now() + 15 * MINUTE_MS)
  expect((await redeem(late)).status).toBe(410)
})

test('the first proof of a mailbox ends the earlier password and tokens, and a later one does not', async () => {
  const claimed = await api.signUp('Early claimer')
  const workspaceId = await createWorkspace(claimed)
  const dana = await api.signInByLink(claimed.email)
  expect(dana).toMatchObject({ id: claimed.id, isEmailProven: true, hasPassword: false })
  expect((await claimed.call('GET /workspaces')).status).toBe(401)
  expect((await signIn(dana.email, TEST_PASSWORD)).status).toBe(401)

  const saved = await dana.call('POST /auth/password', { password, name: 'Dana Lee' })
  expect(saved.body).toMatchObject({ name: 'Dana Lee', hasPassword: true })
  const pulled = await dana.pull(workspaceId)
  expect(pulled.find(({ type }) => type === 'member')).toHaveProperty('record.name', 'Dana Lee')

  expect((await api.signInByLink(dana.email)).hasPassword).toBe(true)
  expect((await dana.call('GET /workspaces')).status).toBe(200)
  expect((await signIn(dana.email, password)).status).toBe(200)
})

test('no sign-in or refresh that races the first proof outlives it', async () => {
  const claimed = await api.signUp('Early claimer')
  const token = await api.requestLink(claimed.email)
  const racing = [
    signIn(claimed.email, TEST_PASSWORD),
    ...Array.from({ length: 8 }, () => claimed.call('POST /auth/refresh')),
  ]
  expect((await redeem(token)).status).toBe(200)
  for (const answer of await Promise.all(racing)) {
    const last =
      answer.status === 200 ? await userAt(api.url, answer.body).call('GET /workspaces') : answer
    expect(last.status).toBe(401)
  }
})

test('replacing a password takes a link from the last hour, once, and signs out other devices', async () => {
  const phone = await api.signUp('Dana')
  expect((await phone.call('POST /auth/password', { password })).status).toBe(403)

  const first = await api.signInByLink(phone.email)
  vi.setSystemTime(Date.now() + 2 * HOUR_MS)
  expect((await first.call('POST /auth/password', { password: TEST_PASSWORD })).status).toBe(200)

  const stale = await api.signInByLink(phone.email)
  vi.setSystemTime(Date.now() + HOUR_MS)
  expect((await stale.call('POST /auth/password', { password })).status).toBe(403)

  const fresh = await api.signInByLink(phone.email)
  expect((await fresh.call('POST /auth/password', { password })).status).toBe(200)
  expect((await fresh.call('POST /auth/password', { password })).status).toBe(403)
  expect((await first.call('GET /workspaces')).status).toBe(401)
  expect((await signIn(phone.email, TEST_PASSWORD)).status).toBe(401)
  expect((await signIn(phone.email, password)).status).toBe(200)
})
