import * as shared from '@deal-workspace/shared'
import { plainProperty } from '@deal-workspace/shared/testing'
import { afterAll, expect, test } from 'vitest'
import { startTestServer } from '../support'
import { backUpFeed } from './backUpFeed'
import { openDevice } from './device'
import { converge, overwrittenOn, setTerms, startTeam } from './team'

const server = await startTestServer()
afterAll(() => server.close())

const birch = { ...plainProperty, address: '9 Birch Road' }
const blank = { company: null, email: null, phone: null }

test('devices give a restored server what it lacks, whoever made it', async () => {
  const { ana, ben, join, workspaceId, transactionId } = await startTeam(server)
  const doomedId = await ana.run(shared.addProperty, { ...plainProperty, address: '1 Elm' })
  const viewer = await join('viewer')
  await converge(ana, ben)
  const restore = await backUpFeed(server.db, workspaceId)

  const client = await ana.run(shared.addPerson, { name: 'Cy', role: 'buyer', ...blank })
  const addedId = await ana.run(shared.addProperty, { ...birch, clientId: client.id })
  await setTerms(ana, transactionId, { acceptanceDate: '2025-03-10' })
  const propertyId = (await ana.deal(doomedId)).property.id
  await ana.run(shared.deleteProperty, { propertyId, typedAddress: '1 Elm' })
  await converge(ana, ben, viewer)
  const entryIds = ana.all('SELECT id FROM activityEntry')
  await setTerms(ben, addedId, { priceCents: 300_000_00 })
  await restore()

  // Ben alone is enough: Ana's phone may be lost.
  await ben.sync()
  const newcomer = await join('agent')
  expect((await newcomer.deal(addedId)).people).toMatchObject([{ name: 'Cy' }])
  expect((await newcomer.deal(addedId)).terms.priceCents).toBe(300_000_00)
  expect((await newcomer.deal(transactionId)).deadlines).toMatchObject([{ dueDate: '2025-03-20' }])
  expect(await newcomer.deal(doomedId)).toBeUndefined()
  expect(newcomer.all('SELECT id FROM activityEntry')).toEqual(expect.arrayContaining(entryIds))

  await converge(ana, ben, viewer, newcomer)
  expect(overwrittenOn(ana)).toEqual([])
  for (const device of [ana, ben, viewer])
    expect(device.all('SELECT * FROM lostChange')).toEqual([])
})

test('a restore is noticed after the counter has passed the cursor, and the loser is logged', async () => {
  const { ana, ben, workspaceId, transactionId } = await startTeam(server)
  const restore = await backUpFeed(server.db, workspaceId)
  await setTerms(ana, transactionId, { priceCents: 410_000_00 })
  await ana.sync()
  await restore()

  await setTerms(ben, transactionId, { priceCents: 420_000_00 })
  await ben.run(shared.addProperty, birch)
  await converge(ben, ana)
  expect((await ana.deal(transactionId)).terms.priceCents).toBe(420_000_00)
  expect(overwrittenOn(ben)).toMatchObject([{ detail: expect.stringContaining('$410,000') }])
})

test('a restore between a push and its pull loses nothing', async () => {
  const { ana, ben, workspaceId, transactionId } = await startTeam(server)
  const restore = await backUpFeed(server.db, workspaceId)
  await setTerms(ana, transactionId, { priceCents: 410_000_00 })
  await expect(ana.sync({ pull: () => Promise.reject(new Error('cut off')) })).rejects.toThrow()
  await restore()
  await converge(ana, ben)
  expect((await ben.deal(transactionId)).terms.priceCents).toBe(410_000_00)
})

test('a first pull that a restore interrupts starts again, and offers none of its half', async () => {
  const { ana, workspaceId } = await startTeam(server)
  const restore = await backUpFeed(server.db, workspaceId)
  const before = ana.contents()
  await ana.run(shared.addProperty, birch)
  await ana.sync()

  const device = await openDevice({ url: server.url, workspaceId, user: ana.user, role: 'owner' })
  const pull = (request) =>
    device.all(`SELECT id FROM activityEntry WHERE address = '${birch.address}'`).length > 0
      ? Promise.reject(new Error('cut off'))
      : device.transport.pull({ ...request, limit: 5 })
  await expect(device.sync({ pull })).rejects.toThrow('cut off')
  await restore()
  await device.sync()
  expect(device.contents()).toEqual(before)
})
