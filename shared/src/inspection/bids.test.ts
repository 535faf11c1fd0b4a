import { describe, expect, it } from 'vitest'
import { dealAction } from '../actions'
import { editRepair } from '../repairs'
import { InspectedDeal } from '../testing/inspectedDeal'
import {
  approveBid,
  chainOf,
  compareBids,
  deleteBid,
  deleteBidRequest,
  deletionReach,
  editBid,
  editBidRequest,
  inspectionConcerns,
  markRequestSent,
  withdrawApproval,
  yetToReply,
} from '.'

function outForBids() {
  const house = new InspectedDeal()
  const flue = house.finding('Flue', { location: 'Chimney' })
  const shingles = house.finding('Shingles', { location: 'Roof' })
  const request = house.request([flue, shingles])
  const statuses = () => house.deal.bids.map(({ status }) => status)
  const standing = (id: string) => chainOf(house.deal, id).at(-1)?.standing
  const table = () =>
    compareBids(house.deal, house.deal.bidRequests[0]!).map(
      ({ bid, isLowest, isFastest, leftOut }) =>
        [
          bid.amountCents / 100,
          isLowest && 'lowest',
          isFastest && 'fastest',
          ...leftOut.map(({ title }) => `no ${title}`),
        ]
          .filter(Boolean)
          .join(' '),
    )
  return { house, flue, shingles, request, statuses, standing, table }
}

describe('the comparison', () => {
  it('marks ties, and never a partial bid', () => {
    const { house, flue, request, table } = outForBids()
    house.bid(request, 100, 1, { findingIds: [flue] })
    house.bid(request, 3000, 2)
    house.bid(request, 2000, 5)
    house.bid(request, 2000, 2)
    expect(table()).toEqual([
      '2000 lowest fastest',
      '2000 lowest',
      '3000 fastest',
      '100 no Shingles',
    ])
  })

  it('marks nothing among partial bids, or where one bid stands alone', () => {
    const partial = outForBids()
    partial.house.bid(partial.request, 100, 1, { findingIds: [partial.flue] })
    partial.house.bid(partial.request, 200, 1, { findingIds: [partial.shingles] })
    expect(partial.table()).toEqual(['100 no Shingles', '200 no Flue'])
    const lone = outForBids()
    lone.house.bid(lone.request, 100, 1)
    expect(lone.table()).toEqual(['100'])
  })
})

describe('a request', () => {
  it('knows who has not replied, and keeps its findings once sent', () => {
    const { house, flue, shingles, request: bidRequestId } = outForBids()
    const [ana, bo] = ['Ana', 'Bo'].map((name) => house.workspace.addPerson(name)) as [
      string,
      string,
    ]
    const edit = {
      bidRequestId,
      title: null,
      findingIds: [shingles, flue],
      contractorIds: [ana, bo, bo],
      replyBy: null,
    }
    house.run(markRequestSent, { bidRequestId, isSent: true })
    house.run(editBidRequest, edit)
    house.bid(bidRequestId, 900, 2, { contractorId: ana })
    expect(yetToReply(house.deal, bidRequestId)).toEqual([bo])
    expect(house.deal.bidRequests).toMatchObject([
      { title: 'Chimney and Roof repairs', sentAt: house.workspace.now },
    ])
    expect(() => house.run(editBidRequest, { ...edit, findingIds: [flue] })).toThrow('new request')
    expect(() => house.run(editBidRequest, { ...edit, replyBy: '2025-03-02' })).toThrow(
      'has passed',
    )
  })

  it('refuses a bid on a finding that it does not hold', () => {
    const { house, request } = outForBids()
    expect(() => house.bid(request, 1, 1, { findingIds: [house.finding('Other')] })).toThrow(
      'only the findings',
    )
  })
})

describe('approval', () => {
  it('rejects the others, late ones too, and is undone by withdrawing', () => {
    const { house, flue, request, statuses, standing } = outForBids()
    expect(standing(flue)).toBe('Request not sent')
    const first = house.bid(request, 2000, 5)
    const second = house.bid(request, 2500, 2)
    expect(standing(flue)).toBe('2 bids')

    house.run(approveBid, { bidId: first })
    house.bid(request, 1500, 9)
    expect(statuses()).toEqual(['approved', 'rejected', 'rejected'])
    expect(house.deal.repairs).toMatchObject([{ bidId: first, status: 'pending' }])
    expect(() => house.run(approveBid, { bidId: second })).toThrow('already approved')
    const repair = house.deal.repairs[0]!
    house.run(editRepair, { ...repair, repairId: repair.id, scheduledDate: '2025-04-09' })
    expect(standing(flue)).toBe('Repair Apr 9')

    house.run(withdrawApproval, { bidId: first })
    expect(statuses()).toEqual(['received', 'received', 'received'])
    expect(house.deal.repairs).toEqual([])
    expect(
      house.workspace.entries.findLast(({ targetType }) => targetType === 'repair'),
    ).toMatchObject({
      action: 'deleted',
      detail: expect.stringMatching(/Scheduled: Apr 9, 2025.*withdrawn/s),
    })
    house.run(approveBid, { bidId: second })
    expect(house.deal.repairs).toMatchObject([{ bidId: second }])
  })

  it('is never held by two bids, whichever action tries', () => {
    const { house, request } = outForBids()
    house.bid(request, 1, 1)
    house.bid(request, 2, 1)
    const approveAll = dealAction((draft, { bids }) => {
      for (const { id } of bids) draft.update('bid', id, { status: 'approved' })
    })
    expect(() => house.run(approveAll, {})).toThrow('Only one bid')
  })

  it('of a partial bid repairs only what it covers, and raises the rest', () => {
    const { house, flue, shingles, request, standing } = outForBids()
    house.run(approveBid, { bidId: house.bid(request, 100, 1, { findingIds: [flue] }) })
    expect(house.deal.repairs).toMatchObject([{ title: 'Flue', findingIds: [flue] }])
    expect(standing(shingles)).toBe('Not in the approved bid')
    expect(inspectionConcerns(house.deal, { date: '2025-03-03', time: '12:00' })).toMatchObject([
      { recordId: shingles },
    ])
  })

  it('is refused for work that another repair already covers', () => {
    const { house, flue, request } = outForBids()
    house.run(approveBid, { bidId: house.bid(request, 2000, 5) })
    const bidId = house.bid(house.request([flue]), 700, 1)
    expect(() => house.run(approveBid, { bidId })).toThrow('"Flue" already has a repair')
  })

  it('keeps the bid, its cover and its request until it is withdrawn', () => {
    const { house, flue, request } = outForBids()
    const bidId = house.bid(request, 2000, 5)
    house.run(approveBid, { bidId })
    const { contractorId, amountCents, durationDays, notes, documentId } = house.deal.bids[0]!
    const narrowed = {
      bidId,
      contractorId,
      amountCents,
      durationDays,
      notes,
      documentId,
      findingIds: [flue],
    }
    expect(() => house.run(editBid, narrowed)).toThrow('Withdraw the approval')
    expect(() => house.run(deleteBid, { id: bidId })).toThrow('Withdraw the approval')
    expect(() => house.run(deleteBidRequest, { id: request })).toThrow('Withdraw the approval')
    expect(deletionReach(house.deal, 'bidRequest', request).holders).toMatchObject([
      { noun: 'Repair' },
    ])

    house.run(withdrawApproval, { bidId })
    expect(deletionReach(house.deal, 'bidRequest', request)).toMatchObject({
      holders: [],
      followers: [{ id: bidId }],
    })
    house.run(deleteBidRequest, { id: request })
    expect(house.deal.bids).toEqual([])
  })
})
