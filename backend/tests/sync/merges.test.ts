import * as shared from '@deal-workspace/shared'
import { plainProperty } from '@deal-workspace/shared/testing'
import { afterAll, expect, test } from 'vitest'
import { startTestServer } from '../support'
import { backUpFeed } from './backUpFeed'
import type { Device } from './device'
import { converge, overwrittenOn, setTerms, startTeam } from './team'

const server = await startTestServer()
afterAll(() => server.close())

const reasonsOn = (device: Device) =>
  device.all('SELECT reason FROM lostChange').map(({ reason }) => reason)

/** A team whose deal has a document, and whose directory has three people. */
async function startFiledTeam() {
  const team = await startTeam(server)
  const { ana, ben, transactionId } = team
  const personIds: string[] = []
  for (const name of ['Cy', 'Di', 'Ed']) {
    const person = { name, role: 'buyer', company: null, email: null, phone: null } as const
    personIds.push((await ana.run(shared.addPerson, person)).id)
  }
  const { document } = await ana.run(shared.addDocument, {
    transactionId,
    title: 'Contract',
    category: 'contract',
    fileKey: `${'a'.repeat(64)}.pdf`,
    byteSize: 1000,
    pageCount: 9,
  })
  await converge(ana, ben)
  const addSigner = (device: Device, person: number) =>
    device.run(shared.addSigner, {
      transactionId,
      documentId: document.id,
      personId: personIds[person]!,
    })
  return { ...team, personIds, addSigner }
}

test('a deal keeps one client', async () => {
  const { ana, ben, transactionId, personIds } = await startFiledTeam()
  const propertyId = (await ana.deal(transactionId)).property.id
  for (const [place, device] of [ana, ben].entries()) {
    const clientId = personIds[place]!
    await device.run(shared.editProperty, { ...plainProperty, transactionId, propertyId, clientId })
  }
  await converge(ana, ben)
  expect((await ben.deal(transactionId)).people).toMatchObject([{ name: 'Cy' }])
  expect(reasonsOn(ben)).toEqual(['A teammate had chosen the client or changed the side.'])
})

test('two new signers take turns, and one who is added twice stays once', async () => {
  const { ana, ben, transactionId, personIds, addSigner } = await startFiledTeam()
  await addSigner(ana, 0)
  await addSigner(ben, 1)
  await addSigner(ben, 0)
  await converge(ana, ben)
  expect((await ben.deal(transactionId)).signatureSteps).toMatchObject([
    { personId: personIds[0], position: 1 },
    { personId: personIds[1], position: 2 },
  ])
  expect(reasonsOn(ben)).toEqual(['A teammate had added that signer.'])
})

test.each([0, 1])('a document with a pending signer is not Signed (order %i)', async (order) => {
  const { ana, ben, transactionId, addSigner } = await startFiledTeam()
  const stepId = await addSigner(ana, 0)
  await converge(ana, ben)
  await ana.run(shared.markSigner, { transactionId, stepId, status: 'signed' })
  await addSigner(ben, 1)
  const [first, second] = order ? [ben, ana] : [ana, ben]
  await converge(first, second)
  const { documents, signatureSteps } = await ana.deal(transactionId)
  expect([documents[0]!.status, signatureSteps.length]).toEqual(
    order ? ['draft', 2] : ['signed', 1],
  )
  expect(reasonsOn(second)).toEqual(['A teammate had changed the signers of this document.'])
})

test('an accepted offer outranks a higher version', async () => {
  const { ana, ben, transactionId } = await startTeam(server)
  const { id: offerId } = await ana.run(shared.logOffer, {
    transactionId,
    kind: 'amendment',
    madeBy: 'buyer',
    proposed: { priceCents: 390_000_00 },
  })
  await converge(ana, ben)
  await ana.run(shared.acceptOffer, { transactionId, offerId })
  await ben.run(shared.setOfferStatus, { transactionId, offerId, status: 'declined' })
  await ben.run(shared.deleteOffer, { transactionId, offerId })
  await converge(ana, ben)
  expect((await ben.deal(transactionId)).offers).toMatchObject([{ status: 'accepted' }])
  expect(reasonsOn(ben)).toContain('A teammate had accepted this offer.')
})

test('credits that a teammate has counted are not offered again', async () => {
  const { ana, ben, transactionId } = await startTeam(server)
  const blank = { location: null, notes: null, documentId: null, page: null }
  const finding = { ...blank, transactionId, title: 'Leak', severity: 'major' } as const
  const findingId = await ana.run(shared.addFinding, finding)
  await ana.run(shared.creditFinding, { transactionId, findingId, creditCents: 900_00 })
  await converge(ana, ben)
  for (const device of [ana, ben]) {
    await device.run(shared.offerCredits, { transactionId })
    const offerId = (await device.deal(transactionId)).offers[0]!.id
    await device.run(shared.acceptOffer, { transactionId, offerId })
  }
  await converge(ana, ben)
  expect(shared.creditStanding(await ben.deal(transactionId))).toMatchObject({
    state: 'counted',
    concessionsCents: 900_00,
  })
  expect(overwrittenOn(ben)[0]!.detail).toContain('$900')
})

test('each person whose value is overwritten is told of their own', async () => {
  const { ana, ben, join, transactionId } = await startTeam(server)
  const cy = await join('coordinator')
  await setTerms(ana, transactionId, { priceCents: 410_000_00 })
  await converge(ana, ben)
  await setTerms(ben, transactionId, { earnestMoneyCents: 5000_00 })
  await converge(ben, ana)
  for (const dollars of [1, 2, 3])
    await setTerms(cy, transactionId, { concessionsCents: dollars * 100 })
  await converge(cy, ana, ben)
  expect(overwrittenOn(cy)).toMatchObject([
    { actorId: ana.user.id, detail: expect.stringMatching(/^Price: \$410,000.*\n[^\n]*$/) },
    { actorId: ben.user.id, detail: expect.stringContaining('$5,000') },
  ])
  for (const device of [ana, ben]) expect(reasonsOn(device)).toHaveLength(1)
})

test('an edit on top of one that agreed with a teammate is no conflict', async () => {
  const { ana, ben, transactionId } = await startTeam(server)
  for (const device of [ana, ben]) await setTerms(device, transactionId, { priceCents: 410_000_00 })
  await setTerms(ben, transactionId, { earnestMoneyCents: 5000_00 })
  await converge(ana, ben)
  expect((await ana.deal(transactionId)).terms.earnestMoneyCents).toBe(5000_00)
  expect(overwrittenOn(ana)).toEqual([])
})

test('after a restore, a later copy follows an earlier one that a teammate offered', async () => {
  const { ana, ben, workspaceId, transactionId } = await startTeam(server)
  const restore = await backUpFeed(server.db, workspaceId)
  await setTerms(ana, transactionId, { priceCents: 410_000_00 })
  await converge(ana, ben)
  await setTerms(ben, transactionId, { priceCents: 420_000_00 })
  await ben.sync()
  await restore()
  await converge(ana, ben)
  expect((await ana.deal(transactionId)).terms.priceCents).toBe(420_000_00)
  expect(overwrittenOn(ana)).toEqual([])
})
