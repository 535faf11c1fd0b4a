import { dealAction, type DealAction } from '../actions/dealAction'
import { refuse } from '../actions/refusal'
import { createRepair } from '../repairs'
import type { BidInput } from './bidForms'
import { approvedBidOf, bidsOn, isSameSet } from './comparison'
import { suggestedRequestTitle } from './requestActions'

/** Returns the bid's id. One that comes in after an approval is kept as Rejected. */
export const recordBid: DealAction<BidInput & { bidRequestId: string }, string> = dealAction(
  (draft, deal, input) =>
    draft.create('bid', {
      ...input,
      transactionId: deal.transaction.id,
      status: approvedBidOf(bidsOn(deal, input.bidRequestId)) ? 'rejected' : 'received',
      createdAt: draft.context.now,
    }).id,
  ({ contractorId }) => [contractorId],
)

export const editBid: DealAction<BidInput & { bidId: string }> = dealAction(
  (draft, _deal, { bidId, findingIds, ...input }) => {
    const bid = draft.get('bid', bidId)
    const keepsCover = isSameSet(findingIds, bid.findingIds)
    if (bid.status === 'approved') {
      if (input.contractorId !== bid.contractorId)
        refuse('Withdraw the approval to change the contractor.', 'contractorId')
      if (!keepsCover) refuse('Withdraw the approval to change what the bid covers.', 'findingIds')
    }
    draft.update('bid', bidId, keepsCover ? input : { ...input, findingIds })
  },
  ({ contractorId }) => [contractorId],
)

export const approveBid: DealAction<{ bidId: string }> = dealAction((draft, deal, { bidId }) => {
  const { bidRequestId, findingIds } = draft.get('bid', bidId)
  const request = draft.get('bidRequest', bidRequestId)
  const bids = bidsOn(deal, bidRequestId)
  const approved = approvedBidOf(bids)
  if (approved) {
    refuse(
      `The bid from ${draft.wording.nameOf('bid', approved.id)} is already approved. Withdraw that approval first.`,
    )
  }
  const inRepair = deal.repairs
    .flatMap((repair) => repair.findingIds)
    .find((id) => findingIds.includes(id))
  if (inRepair) {
    refuse(
      `"${draft.wording.nameOf('finding', inRepair)}" already has a repair. Remove that repair, or take the finding out of this bid.`,
    )
  }
  for (const { id } of bids)
    draft.update('bid', id, { status: id === bidId ? 'approved' : 'rejected' })
  const coversAll = isSameSet(findingIds, request.findingIds)
  const title = coversAll ? request.title : suggestedRequestTitle(deal, findingIds)
  createRepair(draft, deal, { title, bidId, findingIds })
})

export const withdrawApproval: DealAction<{ bidId: string }> = dealAction(
  (draft, deal, { bidId }) => {
    const bid = draft.get('bid', bidId)
    if (bid.status !== 'approved') refuse('This bid is not approved.')
    for (const repair of deal.repairs.filter((candidate) => candidate.bidId === bidId)) {
      if (repair.status === 'complete')
        refuse('The repair is complete. Reopen it before you withdraw the approval.')
      draft.remove('repair', repair.id)
      draft.note(repair.id, 'The approval of its bid was withdrawn')
    }
    for (const { id } of bidsOn(deal, bid.bidRequestId))
      draft.update('bid', id, { status: 'received' })
    draft.note(bidId, 'Approval withdrawn')
  },
)

export const deleteBid: DealAction<{ id: string }> = dealAction((draft, _deal, { id }) => {
  if (draft.get('bid', id).status === 'approved')
    refuse('This bid is approved, and has a repair. Withdraw the approval first.')
  draft.remove('bid', id)
})
