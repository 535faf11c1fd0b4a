import { once } from 'node:events'
import { readdir, stat, utimes, writeFile } from 'node:fs/promises'
import { request } from 'node:http'
import { join } from 'node:path'
import { sql } from 'kysely'
import { afterEach, expect, onTestFinished, test, vi } from 'vitest'
import { readConfig } from '../src/core/config'
import { DAY_MS } from '../src/core/time'
import { migrate } from '../src/db/migrate'
import { migrations } from '../src/db/migrations'
import {
  caller,
  createTestStorage,
  createWorkspace,
  newAddress,
  signUpAt,
  startServerProcess,
  startTestServer,
  TEST_PASSWORD,
  testFile,
  testPostgresUrl,
} from './support'

afterEach(() => void vi.useRealTimers())

async function newStorage() {
  const storage = await createTestStorage()
  onTestFinished(() => storage.remove())
  return storage.env
}

async function start(env = {}) {
  const api = await startTestServer(env)
  onTestFinished(() => api.close())
  return api
}

async function startProcess(env: Record<string, string>) {
  const running = await startServerProcess(env)
  onTestFinished(async () => void (await running.stop('SIGKILL')))
  return running
}

test('data lives outside the package unless a setting says otherwise, and a bad setting is named', () => {
  expect(readConfig({ DATA_DIR: '' }).dataDir.startsWith(process.cwd())).toBe(false)
  for (const [name, value] of Object.entries({
    PUBLIC_URL: 'https://example.com/deals',
    SMTP_URL: 'mail.example.com',
    DATABASE_URL: 'mysql://example.com/deals',
  })) {
    expect(() => readConfig({ [name]: value })).toThrow(name)
  }
})

test('instances that start together on an empty database share accounts and files', async () => {
  const env = await newStorage()
  const [first, ...others] = await Promise.all([1, 2, 3].map(() => startProcess(env)))
  const owner = await signUpAt(first!.url, 'Dana')
  const { path, bytes } = testFile(await createWorkspace(owner), Buffer.from('the contract'))
  await owner.call(`PUT ${path}`, bytes)
  await first!.stop('SIGKILL')
  for (const { url } of others) {
    expect((await caller(url, owner.token)(`GET ${path}`)).body).toBe('the contract')
  }
})

test.skipIf(process.platform === 'win32')(
  "what it stores is closed to the machine's other users",
  async () => {
    const env = await newStorage()
    await startProcess(env)
    for (const name of await readdir(env.DATA_DIR, { recursive: true })) {
      expect((await stat(join(env.DATA_DIR, name))).mode & 0o077, name).toBe(0)
    }
    expect.hasAssertions()
  },
)

test('a newer database is refused untouched, and a migration that fails leaves no trace', async () => {
  const env = await newStorage()
  const { db } = await start(env)
  const addTable = async (trx: typeof db) =>
    void (await sql`create table later (a text)`.execute(trx))
  const fail = () => Promise.reject(new Error('Out of space'))
  await expect(migrate(db, [...migrations, addTable, fail])).rejects.toThrow('Out of space')
  await migrate(db, [...migrations, addTable])

  await expect(startServerProcess(env)).rejects.toThrow(/ended with 1.*newer version/s)
  const { rows } = await sql`select version from migration`.execute(db)
  expect(rows).toHaveLength(migrations.length + 1)
})

test('a stop lets an upload in flight finish', async () => {
  const env = await newStorage()
  const running = await startProcess(env)
  const owner = await signUpAt(running.url, 'Dana')
  const { path, bytes } = testFile(await createWorkspace(owner))
  const headers = { Authorization: `Bearer ${owner.token}` }
  const upload = request(running.url + path, { method: 'PUT', headers })
  upload.write(bytes.subarray(0, 10))
  const patience = { timeout: 20_000 }
  const incoming = join(env.DATA_DIR, 'files', 'incoming')
  await vi.waitFor(async () => expect(await readdir(incoming)).toHaveLength(1), patience)

  const exitCode = running.stop()
  await vi.waitFor(() => expect(fetch(`${running.url}/health`)).rejects.toThrow(), patience)
  const [answer] = await once(upload.end(bytes.subarray(10)), 'response')
  expect(answer.statusCode).toBe(204)
  upload.destroy()
  expect(await exitCode).toBe(0)
})

test('no password, token, link or code is stored as it was given', async () => {
  const api = await start()
  const owner = await api.signUp('Dana')
  const route = `POST /workspaces/${await createWorkspace(owner)}/invites`
  const { code } = (await owner.call(route, { email: newAddress(), role: 'agent' })).body
  const link = await api.requestLink(newAddress())
  const tables = await Promise.all(
    (['account', 'token', 'magicLink', 'invite'] as const).map((table) =>
      api.db.selectFrom(table).selectAll().execute(),
    ),
  )
  expect(tables.map((rows) => rows.length)).toEqual([1, 1, 1, 1])
  for (const secret of [TEST_PASSWORD, owner.token, link, code, code.replaceAll('-', '')]) {
    expect(JSON.stringify(tables) + api.logged.slice(0, -1).join()).not.toContain(secret)
  }
})

test('a start clears what has expired and uploads that a crash left, and nothing else', async () => {
  const env = await newStorage()
  const before = await start(env)
  await before.signInByLink()
  await before.requestLink(newAddress())
  const incoming = join(env.DATA_DIR, 'files', 'incoming')
  for (const name of ['abandoned', 'arriving']) await writeFile(join(incoming, name), 'part')
  vi.setSystemTime(Date.now() + 2 * DAY_MS)
  await utimes(join(incoming, 'arriving'), Date.now() / 1000, Date.now() / 1000)

  const { db } = await start(env)
  expect(await readdir(incoming)).toEqual(['arriving'])
  expect(await db.selectFrom('magicLink').selectAll().execute()).toEqual([])
  expect(await db.selectFrom('token').selectAll().execute()).toHaveLength(1)
})

test('a page on another origin may call with a token, and can read a refusal', async () => {
  const api = await start()
  const origin = { Origin: 'http://localhost:8081' }
  const preflight = await api.call('OPTIONS /files/any', undefined, {
    ...origin,
    'Access-Control-Request-Method': 'PUT',
    'Access-Control-Request-Headers': 'authorization,content-type',
  })
  expect(preflight.status).toBe(204)
  expect(preflight.headers.get('Access-Control-Allow-Methods')).toContain('PUT')
  expect(preflight.headers.get('Access-Control-Allow-Headers')).toContain('authorization')
  const refusal = await api.call('GET /workspaces', undefined, origin)
  expect(refusal.headers.get('Access-Control-Allow-Origin')).toBe('*')
  expect(refusal.headers.has('Access-Control-Allow-Credentials')).toBe(false)
})

test('without its database the server reports ill health, and shows a caller no cause', async () => {
  const api = await start()
  expect(await api.call('GET /health')).toMatchObject({ status: 200, body: { status: 'ok' } })
  await api.db.destroy()
  expect((await api.call('GET /health')).status).toBe(503)
  const { status, body } = await api.call('GET /workspaces')
  expect([status, body]).toEqual([500, { message: expect.stringMatching(/^Something went wrong/) }])
  expect(api.logged.at(-1)).toContain('GET /workspaces failed')
})

test.skipIf(testPostgresUrl)('SQLite runs with a write-ahead log and full syncing', async () => {
  const { db } = await start(await newStorage())
  const { rows } = await sql`select * from pragma_journal_mode, pragma_synchronous`.execute(db)
  expect(rows).toEqual([{ journal_mode: 'wal', synchronous: 2 }])
})

test.runIf(testPostgresUrl)(
  'the server carries on after PostgreSQL drops its connections',
  async () => {
    const env = await newStorage()
    const name = crypto.randomUUID()
    const DATABASE_URL = `${env.DATABASE_URL}&application_name=${name}`
    const { url } = await startProcess({ ...env, DATABASE_URL })
    const { rows } = await sql`
    select pg_terminate_backend(pid) from pg_stat_activity where application_name = ${name}
  `.execute((await start()).db)
    expect(rows).not.toEqual([])
    await vi.waitFor(async () => expect((await fetch(`${url}/health`)).status).toBe(200), {
      timeout: 20_000,
    })
  },
)
