import { beforeEach, expect, test } from 'vitest'
import { headlineOf, trailByDay } from '../activity'
import { saveTerms } from '../terms'
import { MemoryWorkspace } from '../testing'
import type { Draft } from './draft'

let workspace: MemoryWorkspace
let transactionId: string
const edit = (apply: (draft: Draft) => unknown) =>
  workspace.attempt({ scope: () => ({}), apply }, undefined)
const setPrice = (priceCents: number) =>
  workspace.attempt(saveTerms, { transactionId, terms: { priceCents } })

beforeEach(() => {
  workspace = new MemoryWorkspace()
  transactionId = workspace.addDeal()
})

test('an edit is worded with its old and new values, and raises only its own version', () => {
  setPrice(400_000_00)
  expect(setPrice(412_000_00)).toMatchObject({
    entries: [
      {
        action: 'updated',
        section: 'terms',
        actorName: 'Alex Agent',
        detail: 'Price: $400,000 → $412,000',
      },
    ],
  })
  expect(workspace.deal(transactionId)).toMatchObject({
    terms: { version: 3 },
    transaction: { version: 1 },
  })
})

test('an edit that ends where it began changes nothing', () => {
  const { id } = workspace.deal(transactionId).property
  const outcome = edit((draft) => {
    draft.update('property', id, { city: 'Dallas' })
    draft.update('property', id, { city: 'Austin' })
  })
  expect(outcome).toMatchObject({ changes: [], entries: [] })
})

test("a value past its record's limit is refused, naming the field", () => {
  expect(setPrice(100_000_000_00).ok).toBe(true)
  expect(setPrice(100_000_000_01)).toMatchObject({ refusal: { field: 'priceCents' } })
})

test('a link to a missing record is refused, as is deleting a record that is in use', () => {
  const personId = workspace.addPerson('Dana Ruiz')
  const join = (id: string) =>
    edit((draft) =>
      draft.create('participant', { transactionId, personId: id, role: 'lender', isClient: false }),
    )
  expect(join(transactionId)).toMatchObject({
    refusal: { message: 'That person no longer exists.' },
  })
  join(personId)
  expect(edit((draft) => draft.remove('person', personId))).toMatchObject({
    refusal: { message: expect.stringContaining('used by the participant') },
  })
})

test('a record that is made again carries on from its last version', () => {
  const id = workspace.addPerson('Dana Ruiz')
  const [person] = workspace.snapshot.records.person
  edit((draft) => draft.remove('person', id, { dismissed: true }))
  expect(edit((draft) => draft.isDismissed(id))).toMatchObject({ result: true })
  expect(edit((draft) => draft.create('person', person!))).toMatchObject({
    result: { id, version: 3 },
  })
})

test.each([
  ['viewer', 'Viewers can read'],
  ['agent', 'assigned to you'],
] as const)("a %s cannot edit someone else's deal", (role, message) => {
  workspace.actor = { ...workspace.actor, role }
  expect(setPrice(1)).toMatchObject({ refusal: { message: expect.stringContaining(message) } })
})

test("the trail is grouped by the workspace's days, and folds one tap's like entries", () => {
  workspace.entries.length = 0
  workspace.now = '2025-03-04T05:59:00.000Z'
  setPrice(1)
  workspace.now = '2025-03-04T06:00:00.000Z'
  edit((draft) => {
    for (const name of 'ABCD')
      draft.create('person', { name, role: 'other', company: null, email: null, phone: null })
  })
  const days = trailByDay([...workspace.entries].reverse(), 'America/Chicago')
  expect(days.map(({ date, runs }) => [date, runs.map(headlineOf)])).toEqual([
    ['2025-03-04', ['Added 4 people']],
    ['2025-03-03', ['Changed terms']],
  ])
})
