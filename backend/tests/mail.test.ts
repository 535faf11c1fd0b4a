import { afterAll, expect, onTestFinished, test, vi } from 'vitest'
import {
  createWorkspace,
  newAddress,
  startMailServer,
  startTestServer,
  TEST_PASSWORD,
  type ReceivedMail,
} from './support'

const received: ReceivedMail[] = []
const mailServer = await startMailServer((mail) => received.push(mail))
const api = await startTestServer({
  SMTP_URL: mailServer.url,
  MAIL_FROM: 'Lakeside <deals@example.com>',
})
afterAll(() => Promise.all([api.close(), mailServer.close()]))

test('a magic link arrives by SMTP, signs in, and stays out of the log', async () => {
  const email = "o'neil+deals@example.com"
  await api.call('POST /auth/magic-link', { email })
  expect(received.at(-1)).toMatchObject({ to: email, from: 'deals@example.com' })
  const link = new URL(/http\S+/.exec(received.at(-1)!.text)![0])
  expect(link.origin).toBe(api.url)
  const token = link.searchParams.get('token')
  expect((await api.call('POST /auth/redeem', { token })).body.account.email).toBe(email)
  expect(api.logged.join()).not.toContain(token)
})

test('an invite arrives with its code, and names stay plain text', async () => {
  const owner = await api.signUp('Zoë <b>Ng</b>')
  const workspaceId = await createWorkspace(owner, 'Café & <i>Co</i>')
  const email = newAddress()
  const { body } = await owner.call(`POST /workspaces/${workspaceId}/invites`, {
    email,
    role: 'agent',
  })
  expect(body.isMailed).toBe(true)
  expect(received.at(-1)).toMatchObject({
    to: email,
    subject: 'Join Café & <i>Co</i> in Deal Workspace',
    text: expect.stringMatching(new RegExp(`^Zoë <b>Ng</b> has invited[^]*${body.code}`)),
    html: undefined,
  })
})

test('the holder of an address is told when someone signs it up again', async () => {
  const { email } = await api.signUp('Dana')
  await api.call('POST /auth/signup', { name: 'Sam', email, password: TEST_PASSWORD })
  await vi.waitFor(() => expect(received.at(-1)?.to).toBe(email), { timeout: 20_000 })
})

test('when mail is refused, a link says so, an invite still gives its code, and the log says why', async () => {
  const broken = await startTestServer({ SMTP_URL: mailServer.url.replace('p%40ss', 'mistyped') })
  onTestFinished(() => broken.close())
  const email = newAddress()
  expect((await broken.call('POST /auth/magic-link', { email })).status).toBe(502)
  expect(broken.logged.at(-1)).toMatch(/Check SMTP_URL.*Wrong password/)

  const owner = await broken.signUp('Dana')
  const route = `POST /workspaces/${await createWorkspace(owner)}/invites`
  expect(await owner.call(route, { email, role: 'agent' })).toMatchObject({
    status: 201,
    body: { isMailed: false, code: expect.any(String) },
  })
  expect(broken.logged.join()).not.toMatch(/token=|mistyped/)
})
