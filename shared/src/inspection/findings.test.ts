import { describe, expect, it } from 'vitest'
import { InspectedDeal } from '../testing/inspectedDeal'
import {
  anyFinding,
  creditFinding,
  deleteFinding,
  deletionReach,
  earlierLocations,
  filterFindings,
  findingForm,
  inspectionConcerns,
  markRequestSent,
  setOutcome,
  worstFirst,
} from '.'

describe('findings', () => {
  it('refuses a page past the end, or one without a document', () => {
    const house = new InspectedDeal()
    const documentId = house.report('Report', 14)
    expect(() => house.finding('Leak', { documentId, page: 15 })).toThrow('only 14 pages')
    expect(() => house.finding('Leak', { page: 3 })).toThrow('Choose the document')
    house.finding('Leak', { documentId, page: 14 })
    house.finding('Rot', { documentId: house.report('Locked', null), page: 90 })
    expect(house.deal.findings.map(({ page }) => page)).toEqual([14, 90])
  })

  it.each([
    ['14', 14],
    ['p. 14', 14],
    ['Page 14', 14],
    ['', null],
    ['14-15', undefined],
    ['0', undefined],
  ])('reads the page "%s"', (page, expected) => {
    const typed = { title: 'Leak', severity: 'minor', location: '', notes: '', documentId: null }
    expect(findingForm.safeParse({ ...typed, page }).data?.page).toBe(expected)
  })

  it('lists safety first, in page order, and filters a location however it was typed', () => {
    const house = new InspectedDeal()
    const documentId = house.report('Report', 40)
    house.finding('Paint', { location: 'Attic', documentId, page: 2 })
    house.finding('Wiring', { severity: 'safety', location: 'attic', documentId, page: 30 })
    house.finding('Roof', { severity: 'major', location: 'Roof' })
    house.finding('Gas', { severity: 'safety', documentId, page: 9 })
    const { findings } = house.deal
    expect(worstFirst(findings).map(({ title }) => title)).toEqual([
      'Gas',
      'Wiring',
      'Roof',
      'Paint',
    ])
    expect(filterFindings(findings, { ...anyFinding, location: 'Attic' })).toHaveLength(2)
    expect(
      filterFindings(findings, { location: 'Attic', severity: 'safety', outcome: 'open' }),
    ).toHaveLength(1)
    expect(earlierLocations(findings, 'AT')).toEqual(['Attic'])
  })

  it('keeps an amount with a credit and with no other outcome', () => {
    const house = new InspectedDeal()
    const findingId = house.finding('Leak')
    expect(() => house.run(creditFinding, { findingId, creditCents: 0 })).toThrow('above 0')
    house.run(creditFinding, { findingId, creditCents: 500_00 })
    house.run(setOutcome, { findingIds: [findingId], outcome: 'declined' })
    expect(house.deal.findings).toMatchObject([{ outcome: 'declined', creditCents: null }])
  })

  it('is not deleted out of a sent request', () => {
    const house = new InspectedDeal()
    const id = house.finding('Leak')
    const bidRequestId = house.request([id], { title: 'Plumbing' })
    house.run(markRequestSent, { bidRequestId, isSent: true })
    expect(deletionReach(house.deal, 'finding', id).holders).toMatchObject([
      { name: 'Plumbing', section: 'bids' },
    ])
    expect(() => house.run(deleteFinding, { id })).toThrow('the bid request "Plumbing"')
  })

  it('raises what is unsettled, one line for each kind', () => {
    const house = new InspectedDeal()
    const concerns = (date = '2025-03-03') =>
      inspectionConcerns(house.deal, { date, time: '12:00' }).map(({ text }) => text)
    const gas = house.finding('Gas', { severity: 'safety' })
    const findingIds = [house.finding('Paint'), house.finding('Caulk')]
    expect(concerns()).toEqual(['Gas: open safety issue', '2 findings: no outcome yet'])

    house.run(setOutcome, { findingIds, outcome: 'as_is' })
    const bidRequestId = house.request([gas], { replyBy: '2025-03-07' })
    expect(concerns()).toEqual(['Gas: not sent to contractors'])
    house.run(markRequestSent, { bidRequestId, isSent: true })
    expect(concerns('2025-03-07')).toEqual(['Gas: waiting for bids'])
    expect(concerns('2025-03-08')).toEqual(['Gas: replies are overdue'])
    house.bid(bidRequestId, 300, 1)
    expect(concerns()).toEqual(['Gas: bids are ready to compare'])
    house.run(setOutcome, { findingIds: [gas], outcome: 'as_is' })
    expect(concerns()).toEqual([])
  })
})
