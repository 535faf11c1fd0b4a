import { expect, test } from 'vitest'
import { blankTerms, dealRecordTypes } from '../records'
import { saveTerms } from '../terms'
import { MemoryWorkspace, plainProperty } from '../testing'
import { deleteProperty, editProperty } from './propertyActions'

test('a new property starts at Offer with blank terms, whatever other deals hold', () => {
  const workspace = new MemoryWorkspace()
  workspace.run(saveTerms, {
    transactionId: workspace.addDeal(),
    terms: { priceCents: 400_000_00 },
  })
  const deal = workspace.deal(
    workspace.addDeal({ address: '9 Elm Street', listPriceCents: 300_000_00 }),
  )
  expect(deal.transaction.stage).toBe('offer')
  expect(deal.terms).toMatchObject(blankTerms)
})

test("the client's role follows the side, and a new client replaces the old", () => {
  const workspace = new MemoryWorkspace()
  const [dana, lee] = [workspace.addPerson('Dana Ruiz'), workspace.addPerson('Lee Park')]
  const transactionId = workspace.addDeal({ clientId: dana })
  const edit = {
    ...plainProperty,
    transactionId,
    propertyId: workspace.deal(transactionId).property.id,
  }

  workspace.run(editProperty, { ...edit, side: 'seller', clientId: dana })
  expect(workspace.deal(transactionId).participants).toMatchObject([
    { personId: dana, role: 'seller' },
  ])
  workspace.run(editProperty, { ...edit, clientId: lee })
  expect(workspace.deal(transactionId).participants).toMatchObject([
    { personId: lee, role: 'buyer', isClient: true },
  ])
})

test('deleting takes the address in any case and spacing, and leaves people and the trail', () => {
  const workspace = new MemoryWorkspace()
  const transactionId = workspace.addDeal({ clientId: workspace.addPerson('Dana Ruiz') })
  const propertyId = workspace.deal(transactionId).property.id

  expect(workspace.attempt(deleteProperty, { propertyId, typedAddress: '12 Alder' })).toMatchObject(
    { refusal: { field: 'typedAddress' } },
  )
  workspace.run(deleteProperty, { propertyId, typedAddress: ' 12alder   LANE ' })

  const { records } = workspace.snapshot
  expect(['property', 'transaction', ...dealRecordTypes].flatMap((type) => records[type])).toEqual(
    [],
  )
  expect(records.person).toHaveLength(1)
  expect(workspace.entries).toContainEqual(
    expect.objectContaining({
      action: 'deleted',
      targetType: 'participant',
      targetLabel: 'Dana Ruiz',
      address: '12 Alder Lane',
    }),
  )
})
