import * as shared from '@deal-workspace/shared'
import { plainProperty } from '@deal-workspace/shared/testing'
import { afterAll, expect, test } from 'vitest'
import { startTestServer, succeeded } from '../support'
import type { Device } from './device'
import { converge, overwrittenOn, setTerms, startTeam } from './team'

const server = await startTestServer()
afterAll(() => server.close())

const FILE_KEY = `${'b'.repeat(64)}.jpg`
const lostOn = (device: Device) => device.all('SELECT * FROM lostChange')
const addFinding = (device: Device, transactionId: string) =>
  device.run(shared.addFinding, {
    transactionId,
    title: 'Cracked flue',
    severity: 'safety',
    location: null,
    notes: null,
    documentId: null,
    page: null,
  })
const tenDaysAfterAcceptance = {
  title: 'HOA papers',
  cutoffTime: null,
  reminderMinutes: null,
  due: { anchor: 'acceptance', offsetDays: 10, countUnit: null, countRoll: null },
} as const

test("the server's copy wins a tie, and the loser is logged once and told", async () => {
  const { ana, ben, transactionId } = await startTeam(server)
  await setTerms(ana, transactionId, { priceCents: 410_000_00 })
  await setTerms(ben, transactionId, { priceCents: 420_000_00 })
  await converge(ana, ben)

  expect((await ben.deal(transactionId)).terms.priceCents).toBe(410_000_00)
  expect(overwrittenOn(ana)).toMatchObject([
    { actorId: ben.user.id, detail: expect.stringContaining('Price: $420,000 (kept: $410,000)') },
  ])
  expect(ben.all(`SELECT * FROM activityEntry WHERE detail LIKE '%→ $420,000%'`)).toEqual([])
  expect(lostOn(ben)).toMatchObject([{ status: 409 }])
  expect(lostOn(ana)).toEqual([])
})

test('two offline edits beat one, whose author is told', async () => {
  const { ana, ben, transactionId } = await startTeam(server)
  await setTerms(ana, transactionId, { priceCents: 410_000_00 })
  await setTerms(ben, transactionId, { priceCents: 420_000_00 })
  await setTerms(ben, transactionId, { earnestMoneyCents: 5_000_00 })
  await converge(ana, ben)

  const { terms } = await ana.deal(transactionId)
  expect(terms).toMatchObject({ priceCents: 420_000_00, earnestMoneyCents: 5_000_00 })
  expect(overwrittenOn(ben)).toMatchObject([
    { actorId: ana.user.id, detail: expect.stringContaining('Price: $410,000 (kept: $420,000)') },
  ])
  expect(lostOn(ana)).toMatchObject([{ status: 409, entries: expect.stringContaining('$410,000') }])
})

test('the same edit on two devices is no conflict', async () => {
  const { ana, ben, transactionId } = await startTeam(server)
  for (const device of [ana, ben]) await setTerms(device, transactionId, { priceCents: 410_000_00 })
  await converge(ana, ben)
  expect([...overwrittenOn(ana), ...lostOn(ana), ...lostOn(ben)]).toEqual([])
})

test('an action falls whole with its losing row, and takes those built on it, but no others', async () => {
  const { ana, ben, transactionId } = await startTeam(server)
  const deadlineId = (await ana.deal(transactionId)).deadlines[0]!.id
  await ana.run(shared.setDeadlineStatus, { transactionId, deadlineId, status: 'done' })
  await setTerms(ben, transactionId, { acceptanceDate: '2025-03-10' })
  await setTerms(ben, transactionId, { priceCents: 420_000_00 })
  await addFinding(ben, transactionId)
  await converge(ana, ben)

  const { terms, deadlines, findings } = await ben.deal(transactionId)
  expect(terms).toMatchObject({ acceptanceDate: '2025-03-03', priceCents: 400_000_00 })
  expect(deadlines).toMatchObject([{ status: 'done', dueDate: '2025-03-13' }])
  expect(findings).toHaveLength(1)
  expect(lostOn(ben)).toHaveLength(2)
})

test.each([0, 1])(
  'a new deadline follows terms that changed meanwhile (order %i)',
  async (first) => {
    const { ana, ben, transactionId } = await startTeam(server)
    await setTerms(ana, transactionId, { acceptanceDate: '2025-03-10' })
    await ben.run(shared.addDeadline, { transactionId, ...tenDaysAfterAcceptance })
    await converge(...(first ? [ana, ben] : [ben, ana]))

    const { deadlines } = await ben.deal(transactionId)
    expect(deadlines.map(({ dueDate }) => dueDate)).toEqual(['2025-03-20', '2025-03-20'])
    expect(overwrittenOn(ana)).toEqual([])
  },
)

test('a holiday recounts a deal that its author had not seen', async () => {
  const { ana, ben } = await startTeam(server)
  const transactionId = await ben.run(shared.addProperty, plainProperty)
  await ben.run(shared.setCounting, { transactionId, countUnit: 'business', countRoll: 'none' })
  await setTerms(ben, transactionId, { acceptanceDate: '2025-03-03', inspectionDays: 3 })
  await ana.run(shared.addHoliday, { date: '2025-03-04', name: 'Town day' })
  await converge(ben, ana)
  expect((await ben.deal(transactionId)).deadlines).toMatchObject([{ dueDate: '2025-03-07' }])
})

test('two offline approvals end as one approved bid and one repair', async () => {
  const { ana, ben, transactionId } = await startTeam(server)
  const findingIds = [await addFinding(ana, transactionId)]
  const request = { transactionId, title: null, findingIds, contractorIds: [], replyBy: null }
  const bidRequestId = await ana.run(shared.requestBids, request)
  const bid = { transactionId, findingIds, durationDays: 2, notes: null, documentId: null }
  const bids = []
  for (const name of ['Ortiz', 'Pike']) {
    const blank = { company: null, email: null, phone: null }
    const { id } = await ana.run(shared.addPerson, { name, role: 'contractor', ...blank })
    const values = { ...bid, bidRequestId, contractorId: id, amountCents: 900_00 }
    bids.push({ ...values, bidId: await ana.run(shared.recordBid, values) })
  }
  await converge(ana, ben)

  await ana.run(shared.approveBid, bids[0]!)
  // Edits give Ben the higher version of both bids, so only the invariant can stop him.
  for (const { bidRequestId, ...values } of bids)
    await ben.run(shared.editBid, { ...values, amountCents: 800_00 })
  await ben.run(shared.approveBid, bids[1]!)
  await converge(ana, ben)

  const deal = await ben.deal(transactionId)
  const approved = deal.bids.filter(({ status }) => status === 'approved')
  expect(approved).toHaveLength(1)
  expect(deal.repairs).toMatchObject([{ bidId: approved[0]!.id }])
})

test('work added under a deleted deal is logged with its file', async () => {
  const { ana, ben, transactionId } = await startTeam(server)
  const findingId = await addFinding(ben, transactionId)
  const photo = { name: 'Flue', fileKey: FILE_KEY, byteSize: 9 }
  await ben.run(shared.addAttachment, { transactionId, owner: { findingId }, ...photo })
  const propertyId = (await ana.deal(transactionId)).property.id
  await ana.run(shared.deleteProperty, { propertyId, typedAddress: plainProperty.address })
  await converge(ana, ben)

  expect(ben.all('SELECT * FROM dealCard')).toEqual([])
  expect(overwrittenOn(ana)).toMatchObject([
    { targetLabel: 'Cracked flue', address: plainProperty.address },
    { targetLabel: 'Flue', fileKey: FILE_KEY },
  ])
  expect(ana.all('SELECT * FROM awaitedFile')).toEqual([{ fileKey: FILE_KEY }])
})

test('a deletion never takes work that its author had not seen', async () => {
  const { ana, ben, transactionId } = await startTeam(server)
  await addFinding(ben, transactionId)
  const propertyId = (await ana.deal(transactionId)).property.id
  await ana.run(shared.deleteProperty, { propertyId, typedAddress: plainProperty.address })
  await converge(ben, ana)

  expect((await ana.deal(transactionId)).findings).toHaveLength(1)
  expect(lostOn(ana)).toMatchObject([{ reason: expect.stringContaining('teammate had added') }])
})

test('an edit made before a demotion is undone, and leaves no trace in the trail', async () => {
  const { ana, ben, workspaceId, transactionId } = await startTeam(server)
  await setTerms(ben, transactionId, { priceCents: 420_000_00, inspectionDays: null })
  await addFinding(ben, transactionId)
  const route = `PATCH /workspaces/${workspaceId}/members/${ben.user.id}`
  await succeeded(ana.user.call(route, { role: 'viewer' }))
  await converge(ben, ana)

  const deal = await ben.deal(transactionId)
  expect(deal).toMatchObject({ terms: { priceCents: 400_000_00 }, findings: [], deadlines: [{}] })
  expect(lostOn(ben)).toMatchObject([{ status: 403 }, { status: 403 }])
  expect(
    ana.all(
      `SELECT * FROM activityEntry WHERE actorId = '${ben.user.id}' AND targetType <> 'member'`,
    ),
  ).toEqual([])
})
