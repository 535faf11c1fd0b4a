import {
  addPerson,
  addProperty,
  advanceStage,
  cancelDeal,
  dealFrom,
  deletePerson,
  deleteProperty,
  saveTerms,
} from '@deal-workspace/shared'
import { plainProperty } from '@deal-workspace/shared/testing'
import { beforeEach, expect, test, vi } from 'vitest'
import { openTestStore } from '../../tests/sqlite/testStore'
import { listActivity } from './queries/activity'
import { listDealCards } from './queries/dealCards'

let open: Awaited<ReturnType<typeof openTestStore>>
const addDeal = (address: string, clientId: string | null = null) =>
  open.run(addProperty, { ...plainProperty, address, clientId })
const readDeal = async (id: string) => dealFrom(await open.store.read({ transactionIds: [id] }))!
const addresses = async (search = '') =>
  (await listDealCards(open.db, { search, stage: null }, 50)).map(({ address }) => address)

beforeEach(async () => {
  open = await openTestStore()
})

test('text is stored as it was typed', async () => {
  const address = `1 O'Neil "St"; DROP TABLE property; -- \\ 100% 北京 🏠 [1]`
  expect((await readDeal(await addDeal(address))).property.address).toBe(address)
  expect((await readDeal(await addDeal('007'))).property.address).toBe('007')
})

test('a write that fails part-way changes nothing and tells no listener', async () => {
  const transactionId = await addDeal('12 Alder Lane')
  const listener = vi.fn()
  open.store.onChange(listener)
  open.sqlite.exec(
    "CREATE TRIGGER fail BEFORE INSERT ON activityEntry BEGIN SELECT RAISE(ABORT, 'disk full'); END",
  )
  await expect(open.run(saveTerms, { transactionId, terms: { priceCents: 1 } })).rejects.toThrow(
    'disk full',
  )
  expect((await readDeal(transactionId)).terms.priceCents).toBeNull()
  expect(listener).not.toHaveBeenCalled()
})

test('a preview stores nothing', async () => {
  const transactionId = await addDeal('12 Alder Lane')
  const preview = await open.store.preview(saveTerms, { transactionId, terms: { priceCents: 1 } })
  expect(preview).toMatchObject({ changes: [{ after: { priceCents: 1 } }] })
  expect((await readDeal(transactionId)).terms.priceCents).toBeNull()
})

test('the database refuses to edit, delete or replace an Activity entry', () => {
  const entries = () => open.sqlite.prepare('SELECT * FROM activityEntry').all()
  const before = entries()
  expect(() => open.sqlite.exec("UPDATE activityEntry SET detail = 'x'")).toThrow(
    'cannot be changed',
  )
  expect(() => open.sqlite.exec('DELETE FROM activityEntry')).toThrow('cannot be changed')
  const forged = { ...before[0], detail: 'x' }
  open.sqlite
    .prepare(`REPLACE INTO activityEntry VALUES (${Object.keys(forged).map((name) => `@${name}`)})`)
    .run(forged)
  expect(entries()).toEqual(before)
})

test('the list puts the most urgent deal first, and finished deals last', async () => {
  const closingOn = async (address: string, closingDate: string) => {
    const transactionId = await addDeal(address)
    await open.run(saveTerms, {
      transactionId,
      terms: { priceCents: 1, acceptanceDate: '2025-01-02', closingDate },
    })
    return transactionId
  }
  await closingOn('Later', '2025-06-01')
  await addDeal('No dates')
  await closingOn('Sooner', '2025-05-01')
  await open.run(cancelDeal, {
    transactionId: await closingOn('Finished', '2025-02-01'),
    cancelReason: 'Withdrawn',
  })
  await open.run(advanceStage, {
    transactionId: await closingOn('Finished', '2025-02-01'),
    stage: 'closed',
  })
  expect(await addresses()).toEqual(['Sooner', 'Later', 'No dates', 'Finished', 'Finished'])
})

test("search follows a person's new name", async () => {
  const { id } = await open.run(addPerson, {
    name: 'Dana Ruiz',
    role: 'buyer',
    company: null,
    email: null,
    phone: null,
  })
  await addDeal('12 Alder Lane', id)
  await open.run(
    {
      scope: () => ({ personIds: [id] }),
      apply: (draft) => draft.update('person', id, { name: 'Dana Søndergård' }),
    },
    undefined,
  )
  expect(await addresses('ruiz')).toEqual([])
  expect(await addresses('SONDERGARD alder')).toEqual(['12 Alder Lane'])
})

test("a deleted property's entries move to the workspace's trail, and no others do", async () => {
  await addDeal('Kept')
  const propertyId = (await readDeal(await addDeal('Gone'))).property.id
  await open.run(deleteProperty, { propertyId, typedAddress: 'gone' })
  const trail = await listActivity(open.db, { transactionId: null, section: null }, 500)
  expect(
    trail
      .filter(({ targetType }) => targetType === 'property')
      .map(({ action, targetLabel }) => `${action} ${targetLabel}`),
  ).toEqual(['deleted Gone', 'created Gone'])
  expect(await addresses()).toEqual(['Kept'])
})

test('a person in many deals cannot be deleted, and the refusal names the first few', async () => {
  const { id } = await open.run(addPerson, {
    name: 'Dana Ruiz',
    role: 'buyer',
    company: null,
    email: null,
    phone: null,
  })
  for (let number = 1; number <= 8; number++) await addDeal(`${number} Elm Street`, id)
  await expect(open.run(deletePerson, { personId: id })).rejects.toThrow(
    /1 Elm Street.*5 Elm Street \([^)]+\) and other deals\./,
  )
})
