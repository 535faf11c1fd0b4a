import type { Bid, BidRequest, Deal, Finding } from '../records'
import { findingsAmong } from './findingList'

export function isSameSet(left: readonly string[], right: readonly string[]): boolean {
  return left.every((id) => right.includes(id)) && right.every((id) => left.includes(id))
}

export function bidsOn(deal: Deal, bidRequestId: string): Bid[] {
  return deal.bids.filter((bid) => bid.bidRequestId === bidRequestId)
}

export function approvedBidOf(bids: readonly Bid[]): Bid | undefined {
  return bids.find(({ status }) => status === 'approved')
}

export function invitedTo(deal: Deal, bidRequestId: string): string[] {
  return deal.bidInvitations
    .filter((invitation) => invitation.bidRequestId === bidRequestId)
    .map(({ contractorId }) => contractorId)
}

/** The ids of those who were asked and have no bid. */
export function yetToReply(deal: Deal, bidRequestId: string): string[] {
  const replied = new Set(bidsOn(deal, bidRequestId).map(({ contractorId }) => contractorId))
  return invitedTo(deal, bidRequestId).filter((id) => !replied.has(id))
}

/** Once contractors have seen a request, it stays the record of what they were asked. */
export function hasFixedFindings(deal: Deal, request: BidRequest): boolean {
  return request.sentAt !== null || bidsOn(deal, request.id).length > 0
}

export interface ComparedBid {
  bid: Bid
  /** Empty for a bid that covers the whole request. */
  leftOut: Finding[]
  isLowest: boolean
  isFastest: boolean
}

/** Full bids by amount, then partial ones. Only full bids can be lowest or fastest. */
export function compareBids(deal: Deal, request: BidRequest): ComparedBid[] {
  const asked = findingsAmong(deal, request.findingIds)
  const rows = bidsOn(deal, request.id).map((bid) => ({
    bid,
    leftOut: asked.filter(({ id }) => !bid.findingIds.includes(id)),
  }))
  const full = rows.filter(({ leftOut }) => leftOut.length === 0).map(({ bid }) => bid)
  const wins = (bid: Bid, measure: 'amountCents' | 'durationDays'): boolean =>
    rows.length > 1 && full.includes(bid) && full.every((other) => bid[measure] <= other[measure])

  return rows
    .map((row) => ({
      ...row,
      isLowest: wins(row.bid, 'amountCents'),
      isFastest: wins(row.bid, 'durationDays'),
    }))
    .sort(
      (left, right) =>
        left.leftOut.length - right.leftOut.length ||
        left.bid.amountCents - right.bid.amountCents ||
        left.bid.durationDays - right.bid.durationDays,
    )
}
