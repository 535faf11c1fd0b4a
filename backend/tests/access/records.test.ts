import { randomUUID } from 'node:crypto'
import * as shared from '@deal-workspace/shared'
import type {
  AnyRecord,
  EntryItem,
  PushedRow,
  RecordItem,
  RecordType,
} from '@deal-workspace/shared'
import { MemoryWorkspace } from '@deal-workspace/shared/testing'
import { describe, expect, test } from 'vitest'
import type { TestUser } from '../support'
import {
  actionBy,
  dealEditors,
  editors,
  everyone,
  managers,
  openOffice,
  owners,
  push,
  refusalFor,
  rowFor,
  storedState,
  users,
  type Who,
} from './office'

const fileKey = `${'a'.repeat(64)}.pdf`

/** The sample deal, assigned to the agent, with a record of each type that it lacks. */
function fullDeal() {
  const team = new MemoryWorkspace('US', 'America/Chicago', randomUUID())
  team.actor = { ...users.agent, role: 'agent' }
  const transactionId = team.run(shared.loadSampleDeal, { fileKey, byteSize: 1 })
  const { document, person, finding } = team.snapshot.records
  const onReport = { transactionId, documentId: document[0]!.id }
  team.run(shared.addSigner, { ...onReport, personId: person[0]!.id })
  const proposed = { priceCents: 400_000_00 }
  team.run(shared.logOffer, { ...onReport, kind: 'amendment', madeBy: 'buyer', proposed })
  const price = { page: 1, label: 'Price', value: '405000', excerpt: '', confidence: 0.9 }
  team.run(shared.proposeFields, { ...onReport, fields: [{ ...price, target: 'terms.price' }] })
  const owner = { findingId: finding[0]!.id }
  team.run(shared.addAttachment, { transactionId, owner, name: 'Photo', fileKey, byteSize: 1 })
  team.actor = { ...users.owner, role: 'owner' }
  team.run(shared.addHoliday, { date: '2025-03-20', name: 'Office closed' })
  return shared.recordTypes
    .filter((type) => type !== 'workspace')
    .flatMap((type) => team.snapshot.records[type].map((record) => rowFor(type, record)))
}
const dealRows = fullDeal()

async function officeWithDeal() {
  const workspaceId = await openOffice()
  expect(await push(users.owner, workspaceId, actionBy(users.owner, dealRows))).toBe(200)
  const items = await users.owner.pull(workspaceId)
  const stored = (type: RecordType) => items.find((item) => item.type === type) as RecordItem
  const entry = (items.find(({ type }) => type === 'activityEntry') as EntryItem).record
  return { workspaceId, stored, entry }
}
type Office = Awaited<ReturnType<typeof officeWithDeal>>

const edited = ({ type, record, version, writtenBy }: RecordItem, values: object) =>
  rowFor(type, { ...record, ...values, version: version + 1 } as AnyRecord, writtenBy)
const deleted = (item: RecordItem): PushedRow => ({ ...edited(item, {}), record: null })
const added = ({ type, record }: RecordItem, values = {}) =>
  rowFor(type, { ...record, ...values, id: randomUUID(), version: 1 } as AnyRecord)

/**
 * Pushes as each caller. Those who are allowed get one of `outcomes`, each on a deal of their own.
 * The rest are refused, and change nothing.
 */
async function expectOnly(
  allowed: Who[],
  act: (office: Office, user: TestUser) => shared.PushedAction,
  outcomes = [200],
) {
  const office = await officeWithDeal()
  const before = await storedState(office.workspaceId)
  for (const who of everyone.filter((one) => !allowed.includes(one))) {
    const status = await push(users[who], office.workspaceId, act(office, users[who]))
    expect(status, who).toBe(refusalFor(who))
  }
  expect(await storedState(office.workspaceId)).toBe(before)

  for (const who of allowed) {
    const own = who === allowed[0] ? office : await officeWithDeal()
    expect(await push(users[who], own.workspaceId, act(own, users[who])), who).toBeOneOf(outcomes)
  }
}

/** One row alone can break an invariant, as a second Terms does. That is a 409, not a 403. */
const PAST_THE_ROLE_CHECK = [200, 409]

interface Rule {
  edit: object
  editedBy: Who[]
  addedBy?: Who[]
  deletedBy?: Who[]
}
const inDeal = (edit: object): Rule => ({ edit, editedBy: dealEditors })

const rules: Record<RecordType, Rule> = {
  workspace: { edit: { primaryColor: '#123456' }, editedBy: owners },
  holidayOverride: { edit: { name: 'Retreat' }, editedBy: managers },
  person: { edit: { name: 'Dana Lee' }, editedBy: editors, deletedBy: managers },
  property: { edit: { city: 'Waco' }, editedBy: dealEditors, addedBy: editors },
  transaction: inDeal({ updatedAt: '2025-03-04T15:00:00.000Z' }),
  participant: inDeal({ role: 'attorney', isClient: false }),
  terms: inDeal({ earnestMoneyCents: 1 }),
  document: inDeal({ title: 'Report' }),
  offer: inDeal({ notes: 'By phone' }),
  deadline: inDeal({ status: 'done' }),
  signatureStep: inDeal({ position: 2 }),
  fieldSuggestion: inDeal({ state: 'rejected' }),
  finding: inDeal({ notes: 'Urgent' }),
  bidRequest: inDeal({ title: 'Wiring' }),
  bidInvitation: inDeal({}),
  bid: inDeal({ amountCents: 1 }),
  repair: inDeal({ notes: 'Urgent' }),
  checklistItem: inDeal({ text: 'Keys', touched: true }),
  attachment: inDeal({ name: 'Panel' }),
}

describe.for(shared.recordTypes)('%s', (type) => {
  const { edit, editedBy, addedBy = editedBy, deletedBy = editedBy } = rules[type]

  test(`is edited only by ${editedBy.join(', ')}`, () =>
    expectOnly(editedBy, ({ stored }, user) => actionBy(user, [edited(stored(type), edit)])))

  if (type === 'workspace') return

  test(`is added only by ${addedBy.join(', ')}`, () =>
    expectOnly(
      addedBy,
      ({ stored }, user) => actionBy(user, [added(stored(type))]),
      PAST_THE_ROLE_CHECK,
    ))

  test(`is deleted only by ${deletedBy.join(', ')}`, () =>
    expectOnly(
      deletedBy,
      ({ stored }, user) => actionBy(user, [deleted(stored(type))]),
      PAST_THE_ROLE_CHECK,
    ))
})

test.for(everyone)('%s can neither delete the workspace nor add a second', async (who) => {
  const { workspaceId, stored } = await officeWithDeal()
  const before = await storedState(workspaceId)
  for (const row of [deleted(stored('workspace')), added(stored('workspace'))]) {
    const status = await push(users[who], workspaceId, actionBy(users[who], [row]))
    expect(status).toBeOneOf([401, 403, 409])
  }
  expect(await storedState(workspaceId)).toBe(before)
})

const fieldRules: Record<string, [Who[], RecordType, object]> = {
  'rename the workspace': [owners, 'workspace', { name: 'Hillside team' }],
  'change the logo': [owners, 'workspace', { logoKey: fileKey }],
  'change the country': [managers, 'workspace', { country: 'CA' }],
  'change the time zone': [managers, 'workspace', { timeZone: 'America/Denver' }],
  'assign the deal': [managers, 'transaction', { assignedUserId: users.otherAgent.id }],
  'undo a stage': [managers, 'transaction', { stage: 'offer', earlierStages: [] }],
}

test.for(Object.entries(fieldRules))('only some roles $0', ([, [allowed, type, values]]) =>
  expectOnly(allowed, ({ stored }, user) => actionBy(user, [edited(stored(type), values)])),
)

describe('a new deal', () => {
  const newDeal = ({ stored }: Office, user: TestUser, assignedUserId: string) => {
    const property = added(stored('property'))
    const values = { propertyId: property.id, assignedUserId, stage: 'offer', earlierStages: [] }
    const deal = added(stored('transaction'), values)
    const terms = added(stored('terms'), { transactionId: deal.id })
    return actionBy(user, [property, deal, terms])
  }

  test('can be started by any editor for themselves', () =>
    expectOnly(editors, (office, user) => newDeal(office, user, user.id)))

  test('is started for someone else only by an owner or coordinator', () =>
    expectOnly(managers, (office, user) => newDeal(office, user, users.owner.id)))
})

describe('an Activity entry', () => {
  const note = ({ stored }: Office, user: TestUser, entry: Partial<shared.ActivityEntry>) =>
    actionBy(user, [added(stored('person'))], entry)

  test("is added to a deal's trail only by those who edit the deal", () =>
    expectOnly(dealEditors, (office, user) =>
      note(office, user, { transactionId: office.stored('transaction').id }),
    ))

  test("is never written in someone else's name", () =>
    expectOnly([], (office, user) => note(office, user, { actorId: users.removed.id })))

  test('is never edited', () =>
    expectOnly([], (office, user) => note(office, user, { id: office.entry.id })))

  test('is not edited by passing it off as imported', async () => {
    const office = await officeWithDeal()
    const { workspaceId, entry } = office
    const forged = { ...entry, detail: 'Rewritten', importedBy: 'Someone' }
    await push(users.owner, workspaceId, note(office, users.owner, forged))
    const kept = (await users.owner.pull(workspaceId)).filter(({ id }) => id === entry.id)
    expect(kept).toMatchObject([{ record: entry }])
  })
})

test('a push to one workspace leaves the same ids in another alone', async () => {
  const [first, second] = [await officeWithDeal(), await officeWithDeal()]
  const before = await users.owner.pull(second.workspaceId)
  const action = actionBy(users.owner, [edited(first.stored('person'), { name: 'Dana Lee' })])
  expect(await push(users.owner, first.workspaceId, action)).toBe(200)
  expect(await users.owner.pull(second.workspaceId)).toEqual(before)
})
