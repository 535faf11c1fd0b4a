import { beforeEach, expect, test } from 'vitest'
import { addAnotherDeal } from '../deals'
import { blankTerms } from '../records'
import { MemoryWorkspace } from '../testing'
import { saveTerms } from './actions'
import { termsConcerns } from './concerns'
import { acceptOffer, deleteOffer, logOffer, setOfferStatus, type OfferInput } from './offerActions'
import { offerTerms, wordTermChange } from './offers'

let workspace: MemoryWorkspace
let transactionId: string
const deal = () => workspace.deal(transactionId)
const log = (offer: Partial<OfferInput>) =>
  workspace.run(logOffer, { transactionId, kind: 'offer', madeBy: 'buyer', proposed: {}, ...offer })
    .id
const accept = (offerId: string, acceptanceDate?: string) =>
  workspace.attempt(acceptOffer, { transactionId, offerId, acceptanceDate })
const history = () =>
  deal().offers.map((offer) => [
    offer.status,
    ...offerTerms(deal(), offer).changed.map(wordTermChange),
  ])

beforeEach(() => {
  workspace = new MemoryWorkspace()
  transactionId = workspace.addDeal()
})

test('accepting the last of several counters writes all that was agreed along the way', () => {
  const offer = log({ proposed: { priceCents: 400_000_00, inspectionDays: 10, saleDays: 30 } })
  const first = log({
    kind: 'counter',
    madeBy: 'seller',
    countersId: offer,
    proposed: { priceCents: 420_000_00, saleDays: null },
  })
  const second = log({ kind: 'counter', countersId: first, proposed: { priceCents: 412_000_00 } })
  expect(deal().terms).toMatchObject(blankTerms)
  expect(accept(first)).toMatchObject({ refusal: { message: 'That counter is already declined.' } })

  accept(second, '2025-03-05')
  expect(deal().terms).toMatchObject({
    ...blankTerms,
    priceCents: 412_000_00,
    inspectionDays: 10,
    acceptanceDate: '2025-03-05',
  })
  expect(history()).toEqual([
    ['declined', 'Price: $400,000', 'Inspection contingency: 10 days', 'Sale contingency: 30 days'],
    ['declined', 'Price: $400,000 → $420,000', 'Sale contingency: 30 days → None'],
    ['accepted', 'Price: $420,000 → $412,000', 'Acceptance date: Mar 5, 2025'],
  ])
})

test('an amendment writes only what it changes, and records the value that it overwrote', () => {
  accept(log({ proposed: { priceCents: 400_000_00, inspectionDays: 10 } }))
  const amendment = log({
    kind: 'amendment',
    proposed: { priceCents: 400_000_00, inspectionDays: 15 },
  })
  workspace.run(saveTerms, { transactionId, terms: { priceCents: 405_000_00, inspectionDays: 12 } })
  accept(amendment, '2025-03-10')
  expect(deal().terms).toMatchObject({
    priceCents: 405_000_00,
    inspectionDays: 15,
    acceptanceDate: '2025-03-03',
  })
  expect(history()[1]).toEqual(['accepted', 'Inspection contingency: 12 days → 15 days'])
})

test('an offer may repeat terms that were typed first, but an amendment must say something', () => {
  workspace.run(saveTerms, { transactionId, terms: { priceCents: 400_000_00 } })
  log({})
  expect(deal().offers[0]?.proposed).toEqual({ priceCents: 400_000_00 })
  expect(() => log({ kind: 'amendment' })).toThrow('Change at least one term')
  expect(() => log({ kind: 'amendment', proposed: { loanAmountCents: 500_000_00 } })).toThrow(
    'financed fees',
  )
})

test('a cash counter drops the loan that it answers', () => {
  const offer = log({
    proposed: { priceCents: 400_000_00, financingType: 'va', loanAmountCents: 380_000_00 },
  })
  accept(log({ kind: 'counter', countersId: offer, proposed: { financingType: 'cash' } }))
  expect(deal().terms).toMatchObject({ financingType: 'cash', loanAmountCents: 0 })
})

test('declining or withdrawing leaves the Terms, and an accepted offer is final', () => {
  const offerId = log({ proposed: { priceCents: 400_000_00 } })
  for (const status of ['declined', 'withdrawn', 'proposed'] as const) {
    workspace.run(setOfferStatus, { transactionId, offerId, status })
    expect(deal()).toMatchObject({ terms: blankTerms, offers: [{ status }] })
  }
  accept(offerId)
  expect(workspace.attempt(setOfferStatus, { transactionId, offerId, status: 'declined' }).ok).toBe(
    false,
  )
  expect(workspace.attempt(deleteOffer, { transactionId, offerId }).ok).toBe(false)
})

test.each([
  ['2025-03-03', 'open', 'has no answer yet'],
  ['2025-03-04', 'warning', 'expires tomorrow'],
  ['2025-03-05', 'warning', 'expires today'],
  ['2025-03-06', 'warning', 'expired on Mar 5 with no answer'],
])('on %s an offer that is open through March 5 is %s', (date, level, text) => {
  log({ proposed: { priceCents: 1 }, expiresOn: '2025-03-05' })
  expect(termsConcerns(deal(), { date, time: '23:59' })).toMatchObject([
    { level, text: `Buyer's offer ${text}` },
  ])
})

test('another deal on the property starts blank', () => {
  accept(log({ proposed: { priceCents: 400_000_00 } }))
  const propertyId = deal().property.id
  const backupId = workspace.run(addAnotherDeal, { propertyId, side: 'seller', clientId: null })
  expect(workspace.deal(backupId)).toMatchObject({
    property: { id: propertyId },
    transaction: { stage: 'offer' },
    terms: blankTerms,
    offers: [],
  })
  expect(deal().terms.priceCents).toBe(400_000_00)
})
