import { readFileSync, writeFileSync } from 'node:fs'
import type BetterSqlite3 from 'better-sqlite3'
import { screen } from 'expo-router/testing-library'
import { network } from './standIns/network'
import { nativeSqlite } from './standIns/sqlite'
import { accountSteps } from './support/accounts'
import { gone, launchApp, quitApp, see, startApp, tap } from './support/app'
import { addProperty } from './support/deals'
import { documentsPath } from './support/disk'
import { runServer } from './support/server'

declare const BetterSqlite: typeof BetterSqlite3

/** A button with this label throws as it renders. */
const mockBroken = { label: '' }
jest.mock('@/components/ui/Button', () => {
  const real = jest.requireActual('@/components/ui/Button')
  return {
    ...real,
    Button(props: { label: string }) {
      if (props.label === mockBroken.label) throw new Error('Broken on purpose')
      return <real.Button {...props} />
    },
  }
})

const { startAsMember } = accountSteps(runServer(), '2025-03-03T18:00:00Z')

afterEach(() => {
  mockBroken.label = ''
  jest.restoreAllMocks()
})

test('a sheet or a screen that cannot render leads back, with the same databases and one sync loop', async () => {
  await startAsMember('agent')
  jest.spyOn(console, 'error').mockImplementation()
  const opened = jest.spyOn(nativeSqlite.NativeDatabase.prototype, 'call')
  const connections = () => new Set(opened.mock.contexts)

  mockBroken.label = 'Save property'
  await tap('Add property')
  await see('Broken on purpose')
  await tap('Close')
  mockBroken.label = ''
  await addProperty('2 Shared Street')
  const before = connections()
  expect(before.size).toBe(2)
  mockBroken.label = 'Add finding'
  await tap('Inspection', 'tab')
  await see('This screen could not be shown')
  await tap('Go to deals')
  await gone('This screen could not be shown')
  await screen.findByRole('button', { name: 'Sync status' })
  await see('2 Shared Street')
  expect([...connections()].filter((one) => !before.has(one))).toHaveLength(0)

  await jest.advanceTimersByTimeAsync(10_000)
  network.requests = []
  await jest.advanceTimersByTimeAsync(10_000)
  expect(network.requests).toEqual([expect.stringContaining('/sync/pull')])
})

test('a database that is damaged, too new or will not migrate says so, and is left as it is', async () => {
  await startApp()
  await addProperty('12 Alder Lane')
  quitApp()
  const path = documentsPath('local.db')
  const sound = readFileSync(path)
  const setVersion = (version: number) => () => {
    const database = new BetterSqlite(path)
    database.pragma(`user_version = ${version}`)
    database.close()
  }

  for (const [spoil, message] of [
    [() => writeFileSync(path, 'Not a database. '.repeat(99)), /not a database/],
    [setVersion(99), /newer version of Deal Workspace/],
    [setVersion(1), /duplicate column|already exists/],
  ] as const) {
    spoil()
    const spoiled = readFileSync(path)
    launchApp()
    await see(message)
    quitApp()
    expect(readFileSync(path).equals(spoiled)).toBe(true)
    writeFileSync(path, sound)
  }
  launchApp()
  await see('12 Alder Lane')
})
