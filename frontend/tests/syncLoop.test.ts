import { readdirSync, writeFileSync } from 'node:fs'
import { addDocument, addProperty, deleteDocument } from '@deal-workspace/shared'
import { plainProperty } from '@deal-workspace/shared/testing'
import { awaitedFileKeys, pendingIds } from '@/database/queries/syncQueue'
import { Api } from '@/services/api'
import { openWorkspace } from '@/services/openWorkspace'
import { keepInSync, syncLoopOf } from '@/services/syncing'
import { runOn } from './sqlite/runOn'
import { setAppState } from './standIns/appState'
import { transfers } from './standIns/fileTransfers'
import { setConnected } from './standIns/netInfo'
import { network } from './standIns/network'
import { cachePath, documentsPath } from './support/disk'
import { PASSWORD, runServer } from './support/server'

const server = runServer()
const MINUTE = 60_000
const pass = (ms: number) => jest.advanceTimersByTimeAsync(ms)
const bytesOf = (text: string) => new Uint8Array(Buffer.from(text))

let stops: (() => void)[] = []
afterEach(() => {
  for (const stop of stops) stop()
  stops = []
})

async function startDevice(key: string, user: { id: string; email: string }, workspaceId: string) {
  const { token } = server.call('POST /auth/signin', { email: user.email, password: PASSWORD })
  const api = new Api(server.url, { authorization: () => `Bearer ${token}` })
  const calls: { path: string; at: number }[] = []
  api.http.interceptors.request.use((request) => {
    calls.push({ path: request.url!, at: Date.now() })
    return request
  })
  const open = await openWorkspace(key, { api, workspaceId, userId: user.id })
  const onRemoved = jest.fn()
  const stop = keepInSync(open, { onRemoved, onOutcome: () => undefined })
  stops.push(stop)
  const loop = syncLoopOf(open)!
  await loop.syncNow()
  const { store, files } = open

  const run = runOn(store)
  const addDeal = () => run(addProperty, plainProperty)
  const addFile = (transactionId: string, title: string) =>
    files.keep(bytesOf(title), 'pdf', async (fileKey) => {
      const pdf = { title, category: 'other', fileKey, byteSize: 9, pageCount: 1 } as const
      return (await run(addDocument, { ...pdf, transactionId })).document
    })
  const count = async (table: 'transaction' | 'document' | 'lostChange') =>
    (await store.db.selectFrom(table).select('id').execute()).length
  const health = () => loop.health.getState()
  return { store, files, api, calls, loop, health, stop, onRemoved, addDeal, addFile, count }
}

async function startTeam() {
  const [owner, member] = [server.signUp('Olive Owner'), server.signUp('Dana Reyes')]
  const workspace = { name: 'Northside', brokerage: null, region: 'US', timeZone: 'UTC' }
  const { id } = owner.call('POST /workspaces', workspace)
  const invite = { email: member.email, role: 'coordinator' }
  member.call('POST /invites/accept', owner.call(`POST /workspaces/${id}/invites`, invite))
  const memberRoute = `/workspaces/${id}/members/${member.id}`
  return {
    olive: await startDevice('olive', owner, id),
    dana: await startDevice('dana', member, id),
    makeDanaViewer: () => owner.call(`PATCH ${memberRoute}`, { role: 'viewer' }),
    removeDana: () => owner.call(`DELETE ${memberRoute}`),
  }
}

function setOnline(isOnline: boolean) {
  network.isOnline = isOnline
  setConnected(isOnline)
}

describe('the loop', () => {
  test('sends a write at once, and a teammate gets it by polling or on foreground', async () => {
    const { olive, dana } = await startTeam()
    await dana.addDeal()
    await pass(1000)
    expect((await pendingIds(dana.store.db)).size).toBe(0)
    expect(await olive.count('transaction')).toBe(0)
    await pass(10_000)
    expect(await olive.count('transaction')).toBe(1)

    await dana.addDeal()
    await pass(1000)
    setAppState('active')
    await pass(1)
    expect(await olive.count('transaction')).toBe(2)

    olive.stop()
    olive.calls.length = 0
    await olive.addDeal()
    setAppState('active')
    await pass(5 * MINUTE)
    expect(olive.calls).toEqual([])
  })

  test('backs off for as long as it takes, resumes on reconnect, and asks no other host', async () => {
    const reachability = jest.spyOn(globalThis, 'fetch').mockRejectedValue(new Error('Asked'))
    const { olive, dana } = await startTeam()
    olive.stop()
    setOnline(false)
    dana.calls.length = 0
    const dealId = await dana.addDeal()
    await pass(30 * MINUTE)

    const waits = dana.calls.slice(1).map(({ at }, position) => at - dana.calls[position]!.at)
    expect(waits[0]).toBeLessThanOrEqual(2000)
    expect(Math.min(...waits.slice(5))).toBeGreaterThanOrEqual(45_000)
    expect(Math.max(...waits)).toBeLessThanOrEqual(MINUTE)
    expect(Date.now() - dana.calls.at(-1)!.at).toBeLessThanOrEqual(MINUTE)
    expect(dana.health()).toMatchObject({ isDelayed: true, problem: { needsUpdate: false } })
    expect(await pendingIds(dana.store.db)).toContain(dealId)

    setOnline(true)
    await pass(1)
    expect(dana.health()).toMatchObject({ isDelayed: false, problem: null })
    expect((await pendingIds(dana.store.db)).size).toBe(0)
    expect(reachability).not.toHaveBeenCalled()
    reachability.mockRestore()
  })

  test('runs once at a time on a slow link, and sends what was written meanwhile', async () => {
    const { dana } = await startTeam()
    let [inFlight, most] = [0, 0]
    dana.api.http.interceptors.request.use(async (request) => {
      most = Math.max(most, ++inFlight)
      await new Promise((resume) => setTimeout(resume, 5000))
      inFlight--
      return request
    })
    for (let round = 0; round < 5; round++) {
      await dana.addDeal()
      setAppState('active')
      dana.loop.stop()
      dana.loop.start()
      await pass(2500)
    }
    expect(dana.health()).toMatchObject({ isDelayed: true, problem: null })
    await pass(MINUTE)
    expect(most).toBe(1)
    expect((await pendingIds(dana.store.db)).size).toBe(0)
  })

  test('keeps the queue while the app is the wrong version for the server', async () => {
    const { olive, dana } = await startTeam()
    const outdated = dana.api.http.interceptors.request.use((request) => {
      Object.assign(request.data ?? request.params, { protocol: 0 })
      return request
    })
    const dealId = await dana.addDeal()
    await pass(2 * MINUTE)
    expect(dana.health().problem).toEqual({
      needsUpdate: true,
      isForgotten: false,
      message: expect.stringMatching(/update/i),
    })
    expect(await pendingIds(dana.store.db)).toContain(dealId)
    dana.api.http.interceptors.request.eject(outdated)
    await pass(2 * MINUTE)
    expect(await olive.count('transaction')).toBe(1)
  })

  test('reports a removal, but not a workspace that the server does not know', async () => {
    const { dana, removeDana } = await startTeam()
    const stranger = await startDevice('stranger', server.signUp('Sam Stone'), crypto.randomUUID())
    removeDana()
    await pass(MINUTE)
    expect(dana.onRemoved).toHaveBeenCalled()
    expect(stranger.health().problem).not.toBeNull()
    expect(stranger.onRemoved).not.toHaveBeenCalled()
  })
})

describe('files', () => {
  test('a stalled file and a damaged one hold up neither the others nor the records', async () => {
    const { olive, dana } = await startTeam()
    const dealId = await dana.addDeal()
    const stalled = await dana.addFile(dealId, 'Stalled')
    const damaged = await dana.addFile(dealId, 'Damaged')
    const good = await dana.addFile(dealId, 'Good')
    transfers.stalls = stalled.fileKey
    writeFileSync(documentsPath('files', 'dana', damaged.fileKey), 'Bit rot')

    await pass(15_000)
    await dana.addDeal()
    await pass(15_000)
    expect(await olive.count('transaction')).toBe(2)
    await expect(olive.files.read(stalled.fileKey)).rejects.toThrow('still uploading')

    await pass(MINUTE)
    expect(await olive.files.read(good.fileKey)).toEqual(bytesOf('Good'))
    transfers.stalls = ''
    await pass(10 * MINUTE)
    expect(await olive.files.read(stalled.fileKey)).toEqual(bytesOf('Stalled'))
    expect(await dana.files.unsentKeys()).toEqual([damaged.fileKey])
    expect(dana.health().fileProblem).toMatch('damaged')
    expect(transfers.log.filter((line) => line.endsWith(damaged.fileKey)).length).toBeLessThan(12)
    expect(await awaitedFileKeys(olive.store.db)).toEqual([damaged.fileKey])
    expect(await olive.files.unsentKeys()).toEqual([])
  })

  test('a slow upload finishes, and a file that the server has is not sent again', async () => {
    const { olive, dana } = await startTeam()
    const { fileKey } = await dana.addFile(await dana.addDeal(), 'Report')
    transfers.crawl = { key: fileKey, minutes: 15 }
    await pass(16 * MINUTE)
    await olive.addFile(await olive.addDeal(), 'Report')
    await pass(MINUTE)
    expect(transfers.log).toEqual([`PUT ${fileKey}`])
    expect([await dana.files.unsentKeys(), await olive.files.unsentKeys()]).toEqual([[], []])
  })

  test('a download is checked against its hash, made once, and kept for offline', async () => {
    const { olive, dana } = await startTeam()
    const { fileKey } = await dana.addFile(await dana.addDeal(), 'Contract')
    await pass(MINUTE)
    setOnline(false)
    await expect(olive.files.uri(fileKey)).rejects.toThrow('not on this device yet')
    setOnline(true)
    transfers.garbles = fileKey
    await expect(olive.files.read(fileKey)).rejects.toThrow('damaged')
    expect(await olive.files.holds(fileKey)).toBe(false)

    Object.assign(transfers, { garbles: '', log: [] })
    await Promise.all([olive.files.uri(fileKey), olive.files.read(fileKey)])
    setOnline(false)
    await olive.files.sweep()
    expect(await olive.files.read(fileKey)).toEqual(bytesOf('Contract'))
    expect(transfers.log).toEqual([`GET ${fileKey}`])
    expect(readdirSync(cachePath())).toEqual([])
  })

  test('an unsent file outlives its record, and a refused one stays with its lost change', async () => {
    const { dana, makeDanaViewer } = await startTeam()
    const transactionId = await dana.addDeal()
    await pass(1000)
    setOnline(false)
    const { id: documentId, fileKey } = await dana.addFile(transactionId, 'Addendum')
    expect((await dana.store.write(deleteDocument, { transactionId, documentId })).ok).toBe(true)
    await dana.files.sweep()
    expect(await dana.files.holds(fileKey)).toBe(true)

    makeDanaViewer()
    setOnline(true)
    await pass(MINUTE)
    await dana.files.sweep()
    expect(await dana.count('lostChange')).toBeGreaterThan(0)
    expect(await dana.files.unsentKeys()).toEqual([])
    expect(await dana.files.holds(fileKey)).toBe(true)
  })
})
