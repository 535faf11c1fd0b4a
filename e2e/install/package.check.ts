import { execFile, spawn } from 'node:child_process'
import { once } from 'node:events'
import { mkdirSync, mkdtempSync, readdirSync, rmSync, writeFileSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join, resolve } from 'node:path'
import { pathToFileURL } from 'node:url'
import { promisify } from 'node:util'
import { expect, test } from '@playwright/test'
import { button, openApp, openTab } from '../steps/app'
import { watchForFaults } from '../support/test'

const project = resolve(import.meta.dirname, '../..')
const login = { email: 'dana@example.com', password: 'correct horse battery' }

// Without what `npm run` adds, as in a user's own shell. Unoptimised, SQLite compiles in seconds.
const shell = {
  ...Object.fromEntries(
    Object.entries(process.env).filter(
      ([name]) =>
        !/^(npm_(package|lifecycle|config_local_prefix)|DATA_DIR|DATABASE_URL)/.test(name),
    ),
  ),
  CFLAGS: '-O0',
  CXXFLAGS: '-O0',
}

function npm(cwd: string, ...args: string[]) {
  return promisify(execFile)('npm', args, { cwd, env: shell, maxBuffer: 1e8 })
}

async function serve(cwd: string, env: Record<string, string>) {
  const options = { cwd, env: { ...shell, PORT: '0', ...env }, detached: true }
  const child = spawn('npx', ['--offline', 'deal-workspace'], options)
  const closed = once(child, 'close')
  let output = ''
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (text) => (output += text))
  await expect.poll(() => output).toContain('keep their files in')
  return {
    url: /running at (\S+)/.exec(output)![1]!,
    async stop() {
      process.kill(-child.pid!, 'SIGTERM')
      await closed
    },
  }
}

const sources = {
  async 'a packed file'(folder: string) {
    await npm(project, 'pack', '--pack-destination', folder)
    return join(
      folder,
      readdirSync(folder).find((name) => name.endsWith('.tgz'))!,
    )
  },
  'a git URL': () => Promise.resolve(`git+${pathToFileURL(project).href}`),
}

for (const [name, sourceIn] of Object.entries(sources)) {
  test(`installed from ${name}, it serves the app and the API`, async ({ page, request }) => {
    const folder = mkdtempSync(join(tmpdir(), 'deal-install-'))
    const [app, home, chosen] = ['app', 'home', 'chosen'].map((part) => join(folder, part))
    const listing = (path: string) => readdirSync(path, { recursive: true }).join('\n')
    const signIn = async (url: string) =>
      (await request.post(`${url}/auth/signin`, { data: login })).status()
    let server
    try {
      mkdirSync(app!)
      writeFileSync(join(app!, 'package.json'), '{}')
      await npm(app!, 'install', await sourceIn(folder))
      const installed = listing(app!)
      const atHome = { HOME: home!, XDG_DATA_HOME: home! }

      server = await serve(app!, atHome)
      const faults = watchForFaults(page, server.url)
      page.on('response', (response) => {
        if (response.status() >= 400) faults.push(`${response.status()} for ${response.url()}`)
      })
      await openApp(page, server.url)
      await button(page, 'Use on this device').click()
      await button(page, 'Load a sample deal').click()
      await openTab(page, 'Documents')
      await button(page, /Inspection report/i)
        .first()
        .click()
      await expect(page.locator('[data-page-number] canvas').first()).toBeVisible()
      expect(faults).toEqual([])
      await request.post(`${server.url}/auth/signup`, { data: { ...login, name: 'Dana' } })
      await server.stop()

      server = await serve(app!, atHome)
      expect(await signIn(server.url)).toBe(200)
      await server.stop()
      expect(listing(home!)).toContain('server.sqlite')

      server = await serve(app!, { ...atHome, DATA_DIR: chosen! })
      expect(await signIn(server.url)).toBe(401)
      expect(listing(chosen!)).toContain('server.sqlite')
      expect(listing(app!)).toBe(installed)
    } finally {
      await server?.stop().catch(() => undefined)
      rmSync(folder, { recursive: true })
    }
  })
}
