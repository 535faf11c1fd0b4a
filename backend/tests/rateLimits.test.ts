import { afterEach, expect, onTestFinished, test, vi } from 'vitest'
import { MINUTE_MS } from '../src/core/time'
import { createTestStorage, newAddress, startTestServer, type Answer } from './support'

afterEach(() => void vi.useRealTimers())

async function startLimited(env = {}) {
  const api = await startTestServer({ RATE_LIMIT_FACTOR: '1', ...env })
  onTestFinished(() => api.close())
  return api
}

async function countAllowed(times: number, attempt: (turn: number) => Promise<Answer>) {
  const answers = await Promise.all(Array.from({ length: times }, (_, turn) => attempt(turn)))
  expect(answers.filter(({ status }) => status >= 500)).toEqual([])
  return answers.filter(({ status }) => status !== 429).length
}

const from = (address: string) => ({ 'X-Forwarded-For': address })

test('an address gets five links in 15 minutes, across instances, networks and spellings', async () => {
  const storage = await createTestStorage()
  onTestFinished(() => storage.remove())
  const instances = [await startLimited(storage.env), await startLimited(storage.env)]
  const ask = (turn: number) =>
    instances[turn % 2]!.call(
      'POST /auth/magic-link',
      { email: turn % 3 ? 'dana@example.com' : ' DANA@example.com' },
      from(`192.0.2.${turn}`),
    )
  expect(await countAllowed(12, ask)).toBe(5)

  const refused = await ask(0)
  expect(refused.body.message).toMatch(/^Too many attempts. Try again in 1\d minutes.$/)
  expect(Number(refused.headers.get('Retry-After'))).toBeGreaterThan(0)
  vi.setSystemTime(Date.now() + 15 * MINUTE_MS)
  expect(await countAllowed(7, ask)).toBe(5)
})

test('an address gets ten passwords, with or without an account, and a link still works', async () => {
  const api = await startLimited()
  for (const email of [(await api.signInByLink()).email, newAddress()]) {
    const guess = () => api.call('POST /auth/signin', { email, password: 'a guess' })
    expect(await countAllowed(12, guess)).toBe(10)
    expect((await api.signInByLink(email)).email).toBe(email)
  }
})

test('behind a proxy each client is counted by the address that the proxy saw', async () => {
  const api = await startLimited()
  const ask = (chain: string) =>
    api.call('POST /auth/magic-link', { email: newAddress() }, from(chain))
  expect(await countAllowed(62, (turn) => ask(`198.51.100.${turn}, 192.0.2.1`))).toBe(60)
  expect((await ask('192.0.2.2')).status).toBe(202)
  expect(await countAllowed(62, (turn) => ask(`2001:db8::${turn}`))).toBe(60)
})

test('a forwarded address counts for nothing unless it comes from a trusted proxy', async () => {
  const api = await startLimited({ TRUST_PROXY: '192.0.2.200' })
  const ask = (turn: number) =>
    api.call('POST /auth/magic-link', { email: newAddress() }, from(`198.51.100.${turn}`))
  expect(await countAllowed(62, ask)).toBe(60)
})

test('an account gets twenty tries at invite codes', async () => {
  const sam = await (await startLimited()).signInByLink()
  const guess = () => sam.call('POST /invites/accept', { code: '0000-0000-0000-0000' })
  expect(await countAllowed(22, guess)).toBe(20)
})
