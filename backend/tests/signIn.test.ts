import { afterAll, afterEach, expect, test, vi } from 'vitest'
import { DAY_MS } from '../src/core/time'
import { caller, newAddress, startTestServer, TEST_PASSWORD, userAt } from './support'

const api = await startTestServer()
afterAll(() => api.close())
afterEach(() => void vi.useRealTimers())

const signIn = (email: string, password = TEST_PASSWORD) =>
  api.call('POST /auth/signin', { email, password })

test('an account signs in however its address and password were typed', async () => {
  const password = 'crème brûlée 42'
  await api.call('POST /auth/signup', { name: ' Dana ', email: ' Dana@Example.com', password })
  const { status, body } = await signIn('Dana Lee <DANA@example.com>', password.normalize('NFD'))
  expect(status).toBe(200)
  expect(body.account).toEqual({
    id: expect.any(String),
    name: 'Dana',
    email: 'dana@example.com',
    isEmailProven: false,
    hasPassword: true,
  })
})

test('a wrong password, an unknown address and an account with no password are refused alike', async () => {
  const [known, linkOnly] = [await api.signUp('Dana'), await api.signInByLink()]
  const wrong = await signIn(known.email, 'not the password')
  expect(wrong.status).toBe(401)
  for (const email of [newAddress(), linkOnly.email]) {
    expect(await signIn(email)).toMatchObject({ status: 401, body: wrong.body })
  }
})

test('signing up a taken address answers as for a free one, changes nothing and tells its holder', async () => {
  const dana = await api.signUp('Dana')
  const values = { name: 'Someone else', password: 'another password' }
  for (const email of [newAddress(), dana.email]) {
    const answer = await api.call('POST /auth/signup', { ...values, email })
    expect(answer).toMatchObject({ status: 202, body: '' })
  }
  expect(api.logged.at(-1)).toMatch(new RegExp(`^Mail to ${dana.email}.*already have`))
  expect((await signIn(dana.email, values.password)).status).toBe(401)
  expect((await signIn(dana.email)).body.account.name).toBe('Dana')
})

test.each([
  [{ email: 'dana@example' }, 'email'],
  [{ email: 'a@example.com, b@example.com' }, 'email'],
  [{ password: 'short' }, 'password'],
  [{ password: 'x'.repeat(201) }, 'password'],
  [{ name: ' ' }, 'name'],
  [{ name: 'Da\u0000na' }, 'name'],
])('sign-up with %j names the field', async (values, field) => {
  const valid = { name: 'Dana', email: newAddress(), password: TEST_PASSWORD }
  expect(await api.call('POST /auth/signup', { ...valid, ...values })).toMatchObject({
    status: 400,
    body: { field, message: expect.any(String) },
  })
})

test('a body that is missing, broken or huge is refused with a message', async () => {
  const json = { 'Content-Type': 'application/json' }
  const refused = (status: number) => ({ status, body: { message: expect.any(String) } })
  expect(await api.call('POST /auth/signin')).toMatchObject(refused(400))
  expect(await api.call('POST /auth/signin', Buffer.from('{"e'), json)).toMatchObject(refused(400))
  expect(await signIn('x'.repeat(2 ** 20))).toMatchObject(refused(413))
})

test('a token lasts 30 days, and one that was refreshed lasts a day more', async () => {
  const start = Date.now()
  const first = await api.signInByLink()
  const second = userAt(api.url, (await first.call('POST /auth/refresh')).body)
  vi.setSystemTime(start + DAY_MS / 2)
  expect((await first.call('POST /auth/refresh')).status).toBe(200)
  vi.setSystemTime(start + DAY_MS * 1.1)
  expect((await first.call('POST /auth/refresh')).status).toBe(401)
  vi.setSystemTime(start + DAY_MS * 29)
  const third = userAt(api.url, (await second.call('POST /auth/refresh')).body)
  expect(third.id).toBe(first.id)
  vi.setSystemTime(start + DAY_MS * 60)
  expect((await third.call('POST /auth/refresh')).status).toBe(401)
})

test('signing out ends that sign-in with all its tokens, and no other', async () => {
  const phone = await api.signInByLink()
  const laptop = await api.signInByLink(phone.email)
  const refreshed = caller(api.url, (await phone.call('POST /auth/refresh')).body.token)
  expect((await refreshed('POST /auth/signout')).status).toBe(204)
  expect((await refreshed('POST /auth/refresh')).status).toBe(401)
  expect((await phone.call('POST /auth/refresh')).status).toBe(401)
  expect((await laptop.call('POST /auth/refresh')).status).toBe(200)
})
