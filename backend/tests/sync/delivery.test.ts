import * as shared from '@deal-workspace/shared'
import { plainProperty } from '@deal-workspace/shared/testing'
import { afterAll, expect, test } from 'vitest'
import { startTestServer } from '../support'
import { openDevice } from './device'
import { converge, overwrittenOn, setTerms, startTeam } from './team'

const server = await startTestServer()
afterAll(() => server.close())

const cutOff = () => Promise.reject(new Error('cut off'))

test('a push whose answer was lost changes nothing twice', async () => {
  const { ana, ben, transactionId } = await startTeam(server)
  await setTerms(ana, transactionId, { priceCents: 410_000_00 })
  await setTerms(ben, transactionId, { priceCents: 420_000_00 })
  for (const device of [ana, ben]) {
    const push = (request) => device.transport.push(request).then(cutOff)
    await expect(device.sync({ push })).rejects.toThrow('cut off')
  }
  await converge(ana, ben)
  expect((await ben.deal(transactionId)).terms.version).toBe(3)
  expect(overwrittenOn(ana)).toHaveLength(1)
})

test('an edit made during a pull is not overwritten by it', async () => {
  const { ana, ben, transactionId } = await startTeam(server)
  await ana.run(shared.addProperty, { ...plainProperty, address: '9 Birch Road' })
  await ana.sync()
  let hasEdited = false
  await ben.sync({
    async pull(request) {
      const page = await ben.transport.pull(request)
      if (!hasEdited) await setTerms(ben, transactionId, { priceCents: 420_000_00 })
      hasEdited = true
      return page
    },
  })
  await converge(ana, ben)
  expect((await ana.deal(transactionId)).terms.priceCents).toBe(420_000_00)
})

test('a first pull that is cut off carries on from its last page, and shows no half deal', async () => {
  const { ana, workspaceId, transactionId } = await startTeam(server)
  const device = await openDevice({ url: server.url, workspaceId, user: ana.user, role: 'owner' })
  const received: string[] = []
  const pull = async (request) => {
    const page = await device.transport.pull({ ...request, limit: 7 })
    if ('items' in page) received.push(...page.items.map(({ id }) => id))
    return page
  }
  const stopping = (request) => (received.length < 14 ? pull(request) : cutOff())
  await expect(device.sync({ pull: stopping })).rejects.toThrow('cut off')
  expect(device.all('SELECT * FROM property')).toEqual([])

  await device.sync({ pull })
  expect(new Set(received).size).toBe(received.length)
  expect(await device.deal(transactionId)).toEqual(await ana.deal(transactionId))
})

test('an unreadable action is refused alone, and undone on its device', async () => {
  const { ana, ben, transactionId } = await startTeam(server)
  await setTerms(ben, transactionId, { priceCents: 420_000_00 })
  ben.sqlite.exec(`UPDATE queuedAction SET body = replace(body, '42000000', '-1')`)
  await ben.run(shared.addProperty, { ...plainProperty, address: '9 Birch Road' })
  await converge(ben, ana)

  expect((await ben.deal(transactionId)).terms.priceCents).toBe(400_000_00)
  expect(ana.all('SELECT * FROM dealCard')).toHaveLength(2)
  expect(ben.all('SELECT reason FROM lostChange')).toEqual([
    { reason: expect.stringContaining('cannot be negative') },
  ])
})

test('an app that is too old is told to update, and keeps its queue', async () => {
  const { ana, ben, transactionId } = await startTeam(server)
  await setTerms(ben, transactionId, { priceCents: 420_000_00 })
  const push = (request) => ben.transport.push({ ...request, protocol: shared.SYNC_PROTOCOL - 1 })
  await expect(ben.sync({ push })).rejects.toMatchObject({
    status: 426,
    message: expect.stringContaining('Update the app'),
  })
  await converge(ben, ana)
  expect((await ana.deal(transactionId)).terms.priceCents).toBe(420_000_00)
})

test('a sync with nothing to do makes one request', async () => {
  const { ana } = await startTeam(server)
  let pulls = 0
  await ana.sync({ push: cutOff, pull: (request) => (pulls++, ana.transport.pull(request)) })
  expect(pulls).toBe(1)
})

test('a pull that comes during eight writers misses nothing', async () => {
  const { ana, join } = await startTeam(server)
  const writers = await Promise.all(Array.from({ length: 8 }, () => join('coordinator')))
  let isWriting = true
  const reading = (async () => {
    while (isWriting) await ana.sync()
  })()
  await Promise.all(
    writers.map(async (writer) => {
      for (let added = 0; added < 4; added++) {
        await writer.run(shared.addProperty, plainProperty)
        await writer.sync()
      }
    }),
  )
  isWriting = false
  await reading
  await converge(ana, ...writers)
  expect(ana.all('SELECT * FROM dealCard')).toHaveLength(33)
})
