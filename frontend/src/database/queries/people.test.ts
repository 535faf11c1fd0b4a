import {
  addPerson,
  addProperty,
  cancelDeal,
  editPerson,
  addFinding,
  requestBids,
} from '@deal-workspace/shared'
import { plainProperty } from '@deal-workspace/shared/testing'
import { expect, test } from 'vitest'
import { openTestStore } from '../../../tests/sqlite/testStore'
import { findByContact, listPersonDeals } from './people'

const dana = {
  name: 'Dana Ruiz',
  role: 'contractor',
  company: null,
  email: 'Dana@example.com',
  phone: '512-555-0100',
} as const

test('a person is found by the contact details that they have now', async () => {
  const { db, run } = await openTestStore()
  const { id: personId } = await run(addPerson, dana)
  await run(editPerson, { ...dana, personId, phone: '(737) 555 0100' })
  const countWith = async (email: string | null, phone: string | null) =>
    (await findByContact(db, { email, phone })).length

  expect(await countWith('dana@EXAMPLE.com', null)).toBe(1)
  expect(await countWith(null, '+17375550100')).toBe(1)
  expect(await countWith(null, '512-555-0100')).toBe(0)
  expect(await countWith(null, null)).toBe(0)
})

test("a person's deals include those that they only bid on, with live ones first", async () => {
  const { db, run } = await openTestStore()
  const { id: personId } = await run(addPerson, dana)
  const cancelledId = await run(addProperty, { ...plainProperty, clientId: personId })
  await run(cancelDeal, { transactionId: cancelledId, cancelReason: 'Walked away' })
  await run(addProperty, { ...plainProperty, address: '3 Birch Court' })
  const transactionId = await run(addProperty, { ...plainProperty, address: '9 Elm Street' })
  const blank = { location: null, notes: null, documentId: null, page: null }
  const findingId = await run(addFinding, {
    transactionId,
    title: 'Leak',
    severity: 'major',
    ...blank,
  })
  await run(requestBids, {
    transactionId,
    title: 'Roof',
    findingIds: [findingId],
    contractorIds: [personId],
    replyBy: null,
  })

  expect(await listPersonDeals(db, personId, 50)).toMatchObject([
    { address: '9 Elm Street', parts: ['Bidder on Roof'], section: 'bids' },
    { address: '12 Alder Lane', parts: ['Buyer, your client'], stage: 'cancelled' },
  ])
})
