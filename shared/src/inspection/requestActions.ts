import { dealAction, type DealAction } from '../actions/dealAction'
import type { Draft } from '../actions/draft'
import { refuse } from '../actions/refusal'
import { MAX_LINE_LENGTH, type BidRequest, type Deal } from '../records'
import { countOf, derivedId, listInWords } from '../values'
import type { BidRequestInput } from './bidForms'
import { approvedBidOf, bidsOn, hasFixedFindings, isSameSet } from './comparison'
import { findingsAmong } from './findingList'

const MOST_LOCATIONS_NAMED = 3

/** "Loose railing", "Attic and Roof repairs" or "12 repairs". */
export function suggestedRequestTitle(deal: Deal, findingIds: readonly string[]): string {
  const findings = findingsAmong(deal, findingIds)
  if (findings.length === 1 && findings[0]) return findings[0].title
  const locations = [...new Set(findings.map(({ location }) => location ?? ''))]
  const byPlace = `${listInWords(locations)} repairs`
  const readsWell =
    locations.length <= MOST_LOCATIONS_NAMED &&
    !locations.includes('') &&
    byPlace.length <= MAX_LINE_LENGTH
  return readsWell ? byPlace : countOf(findings.length, 'repair')
}

function invite(draft: Draft, deal: Deal, request: BidRequest, contractorIds: string[]): void {
  const unmet = new Set(contractorIds)
  for (const { id, bidRequestId, contractorId } of deal.bidInvitations) {
    if (bidRequestId === request.id && !unmet.delete(contractorId))
      draft.remove('bidInvitation', id)
  }
  for (const contractorId of unmet) {
    draft.create('bidInvitation', {
      id: derivedId(request.id, contractorId),
      transactionId: request.transactionId,
      bidRequestId: request.id,
      contractorId,
    })
  }
}

function markRepairRequested(draft: Draft, findingIds: readonly string[]): void {
  for (const id of findingIds) {
    if (draft.get('finding', id).outcome === 'open')
      draft.update('finding', id, { outcome: 'repair_requested' })
  }
}

function checkReplyBy(draft: Draft, replyBy: string | null): void {
  if (replyBy !== null && replyBy < draft.today) refuse('That date has passed.', 'replyBy')
}

/** Returns the request's id. */
export const requestBids: DealAction<BidRequestInput, string> = dealAction(
  (draft, deal, { title, findingIds, contractorIds, replyBy }) => {
    checkReplyBy(draft, replyBy)
    const request = draft.create('bidRequest', {
      transactionId: deal.transaction.id,
      title: title ?? suggestedRequestTitle(deal, findingIds),
      findingIds: [...new Set(findingIds)],
      replyBy,
      sentAt: null,
      createdAt: draft.context.now,
    })
    invite(draft, deal, request, contractorIds)
    markRepairRequested(draft, request.findingIds)
    return request.id
  },
  ({ contractorIds }) => contractorIds,
)

export const editBidRequest: DealAction<BidRequestInput & { bidRequestId: string }> = dealAction(
  (draft, deal, { bidRequestId, title, findingIds, contractorIds, replyBy }) => {
    const request = draft.get('bidRequest', bidRequestId)
    if (replyBy !== request.replyBy) checkReplyBy(draft, replyBy)
    if (!isSameSet(findingIds, request.findingIds)) {
      if (hasFixedFindings(deal, request))
        refuse('Contractors already have these findings. Make a new request instead.', 'findingIds')
      draft.update('bidRequest', bidRequestId, { findingIds: [...new Set(findingIds)] })
      markRepairRequested(draft, findingIds)
    }
    draft.update('bidRequest', bidRequestId, {
      title: title ?? suggestedRequestTitle(deal, findingIds),
      replyBy,
    })
    invite(draft, deal, request, contractorIds)
  },
  ({ contractorIds }) => contractorIds,
)

/** A share sheet does not say whether anything went, so the user can take this back. */
export const markRequestSent: DealAction<{ bidRequestId: string; isSent: boolean }> = dealAction(
  (draft, _deal, { bidRequestId, isSent }) => {
    draft.update('bidRequest', bidRequestId, { sentAt: isSent ? draft.context.now : null })
  },
)

export const deleteBidRequest: DealAction<{ id: string }> = dealAction((draft, deal, { id }) => {
  const approved = approvedBidOf(bidsOn(deal, id))
  if (approved) {
    refuse(
      `The bid from ${draft.wording.nameOf('bid', approved.id)} is approved. Withdraw the approval first.`,
    )
  }
  draft.remove('bidRequest', id)
})
