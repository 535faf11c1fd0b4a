import * as shared from '@deal-workspace/shared'
import { plainProperty } from '@deal-workspace/shared/testing'
import { afterAll, expect, it } from 'vitest'
import { readDealCopy } from '@/database/queries/dealCopies'
import { openTestStore } from '../../../frontend/tests/sqlite/testStore'
import { startTestServer } from '../support'
import type { Device } from './device'
import { converge, overwrittenOn, startTeam } from './team'

const server = await startTestServer()
afterAll(() => server.close())

const report = { fileKey: `${'a'.repeat(64)}.pdf`, byteSize: 1000 }

async function setUp() {
  const team = await startTeam(server)
  const local = await openTestStore()
  const agent = await team.join('agent')
  return {
    ...team,
    local,
    agent,
    copy: async (id: string, device: Device = agent) =>
      device.run(shared.copyDeal, await readDealCopy(local.db, id)),
    localDeal: async (id: string) =>
      shared.dealFrom(await local.store.read({ transactionIds: [id] }))!,
  }
}

const valuesOf = ({ records }: shared.Deal) =>
  ['person' as const, 'property' as const, ...shared.dealRecordTypes].map((type) =>
    records[type].map((record) => ({ ...record, version: 0 })),
  )
const trailOn = (device: Device, id: string) =>
  device.all(`SELECT * FROM activityEntry WHERE transactionId = '${id}' ORDER BY rowid`)

it('brings a whole deal to a teammate in one action, with what the user deleted left out', async () => {
  const { ana, agent, local, copy, localDeal } = await setUp()
  const transactionId = await local.run(shared.loadSampleDeal, report)
  const { checklistItems, deadlines } = await localDeal(transactionId)
  await local.run(shared.removeChecklistItem, { transactionId, itemId: checklistItems[0]!.id })
  const deadlineId = deadlines.find(({ source }) => source === 'financing')!.id
  await local.run(shared.deleteDeadline, { transactionId, deadlineId })

  expect(await copy(transactionId)).toEqual({ wasThere: false, moves: [] })
  expect(agent.all('SELECT * FROM queuedAction')).toHaveLength(1)
  expect(agent.all('SELECT fileKey FROM awaitedFile')).toEqual([{ fileKey: report.fileKey }])
  await converge(agent, ana)

  const [source, arrived] = [await localDeal(transactionId), await ana.deal(transactionId)]
  expect(valuesOf(arrived)).toEqual(valuesOf(source))
  expect(arrived.transaction).toEqual({
    ...source.transaction,
    version: 1,
    assignedUserId: agent.user.id,
  })
  const { entries } = await readDealCopy(local.db, transactionId)
  expect(trailOn(ana, transactionId)).toEqual([
    ...entries
      .filter((entry) => entry.transactionId)
      .map((entry) => ({ ...entry, actorName: agent.user.name, importedBy: agent.user.name })),
    expect.objectContaining({
      actorId: agent.user.id,
      detail: expect.stringContaining('Copied from Local'),
    }),
  ])

  expect(await copy(transactionId)).toMatchObject({ wasThere: true })
  expect(agent.all('SELECT * FROM queuedAction')).toEqual([])
})

it("keeps the team's edits to a person and a property that are already there", async () => {
  const { ana, agent, local, copy, localDeal } = await setUp()
  const details = { name: 'Dana', role: 'buyer', company: null, email: null, phone: null } as const
  const { id: clientId } = await local.run(shared.addPerson, details)
  const first = await local.run(shared.addProperty, { ...plainProperty, clientId })
  const propertyId = (await localDeal(first)).property.id
  const second = await local.run(shared.addAnotherDeal, { propertyId, clientId, side: 'buyer' })
  await copy(first)
  await agent.run(shared.editPerson, { ...details, name: 'Dana Reyes', personId: clientId })
  const edit = { ...plainProperty, clientId, propertyId, transactionId: first, city: 'Waco' }
  await agent.run(shared.editProperty, edit)

  await copy(second)
  await converge(agent, ana)
  const { people, property } = await ana.deal(second)
  expect([people.map(({ name }) => name), property.city]).toEqual([['Dana Reyes'], 'Waco'])
  expect(ana.all(`SELECT action FROM activityEntry WHERE targetId = '${clientId}'`)).toHaveLength(2)
})

it('names who ticked an item, where Local said only "You"', async () => {
  const { agent, local, copy, localDeal } = await setUp()
  const transactionId = await local.run(shared.loadSampleDeal, report)
  const itemId = (await localDeal(transactionId)).checklistItems[0]!.id
  await local.run(shared.setChecklistState, { transactionId, itemId, state: 'done' })
  await copy(transactionId)
  expect((await agent.deal(transactionId)).checklistItems[0]?.doneBy).toBe(agent.user.name)
})

it('says which dates the workspace counts differently, and keeps them in the trail', async () => {
  const { ana, local, copy } = await setUp()
  const transactionId = await local.run(shared.addProperty, plainProperty)
  await local.run(shared.setCounting, { transactionId, countUnit: 'business', countRoll: 'none' })
  const terms = { acceptanceDate: '2025-03-03', inspectionDays: 5 }
  await local.run(shared.saveTerms, { transactionId, terms })
  await ana.run(shared.addHoliday, { date: '2025-03-05', name: 'Office closed' })

  const { moves } = await copy(transactionId, ana)
  expect(moves).toMatchObject([{ from: '2025-03-10', to: '2025-03-11' }])
  expect(trailOn(ana, transactionId).at(-1)?.detail).toContain('Mar 10, 2025 → Mar 11, 2025')
})

it('copies a deal again after the team deleted it and its client', async () => {
  const { ana, ben, local, copy } = await setUp()
  const details = { name: 'Dana', role: 'buyer', company: null, email: null, phone: null } as const
  const { id: personId } = await local.run(shared.addPerson, details)
  const transactionId = await local.run(shared.addProperty, {
    ...plainProperty,
    clientId: personId,
  })
  await copy(transactionId, ana)
  const { id: propertyId, address } = (await ana.deal(transactionId)).property
  await ana.run(shared.deleteProperty, { propertyId, typedAddress: address })
  await ana.run(shared.deletePerson, { personId })
  await converge(ana, ben)

  await copy(transactionId, ana)
  await ana.run(shared.editPerson, { ...details, name: 'Dana Reyes', personId })
  await converge(ana, ben)
  expect((await ben.deal(transactionId)).people).toMatchObject([{ name: 'Dana Reyes' }])
  expect(overwrittenOn(ben)).toEqual([])
})
