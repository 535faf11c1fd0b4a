import { spawn } from 'node:child_process'
import { randomUUID } from 'node:crypto'
import { once } from 'node:events'
import { cpSync, mkdtempSync, rmSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { fetchNow } from '../standIns/network'

export const PASSWORD = 'correct horse battery'

/** Runs the real server, in a process of its own, for the calling file's tests. */
export function runServer() {
  let output = ''
  let folder: string
  const dataFolder = () => join(folder, 'data')
  let stop: () => Promise<unknown>

  const server = {
    url: '',

    /** A call from another device. It throws unless the server accepts it. */
    call(route: string, body: object = {}, token = '') {
      const [method, path] = route.split(' ') as [string, string]
      const answer = fetchNow(server.url + path, {
        method,
        headers: { 'Content-Type': 'application/json', Authorization: `Bearer ${token}` },
        body: method === 'GET' ? undefined : JSON.stringify(body),
      })
      if (!answer || answer.status >= 300) throw new Error(`${route}: ${JSON.stringify(answer)}`)
      return JSON.parse(answer.text || 'null')
    },

    signUp(name: string) {
      const credentials = { email: `${randomUUID()}@example.com`, password: PASSWORD }
      server.call('POST /auth/signup', { ...credentials, name })
      const { token, account } = server.call('POST /auth/signin', credentials)
      return {
        id: account.id as string,
        email: credentials.email,
        call: (route: string, body?: object) => server.call(route, body, token),
      }
    },

    /** Backs the server up while nothing writes to it. Returns how to restore that backup. */
    backUp() {
      const backup = join(folder, randomUUID())
      cpSync(dataFolder(), backup, { recursive: true })
      return async () => {
        await stop()
        rmSync(dataFolder(), { recursive: true })
        cpSync(backup, dataFolder(), { recursive: true })
        await start(new URL(server.url).port)
      }
    },

    /** With no mail server, the link is printed. */
    linkTo: (email: string) =>
      new RegExp(`Mail to ${email},[^]*?(http\\S+token=\\S+)`).exec(output)?.[1],
  }

  async function start(port: string) {
    const child = spawn(process.execPath, ['--import', 'tsx', 'backend/src/main.ts'], {
      cwd: join(__dirname, '../../..'),
      env: {
        NODE_ENV: 'test',
        HOST: '127.0.0.1',
        PORT: port,
        DATA_DIR: dataFolder(),
        RATE_LIMIT_FACTOR: '1000',
      },
    })
    const exited = once(child, 'close')
    stop = () => (child.kill(), exited)
    output = ''
    server.url = await new Promise((running, failed) => {
      for (const stream of [child.stdout, child.stderr]) {
        stream.on('data', (chunk) => {
          const address = /running at (\S+)\n/.exec((output += chunk))?.[1]
          if (address) running(address)
        })
      }
      void exited.then(() => failed(new Error(output)))
    })
  }

  beforeAll(() => {
    folder = mkdtempSync(join(tmpdir(), 'deal-workspace-server-'))
    return start('0')
  })
  afterAll(() => stop().then(() => rmSync(folder, { recursive: true })))

  return server
}
