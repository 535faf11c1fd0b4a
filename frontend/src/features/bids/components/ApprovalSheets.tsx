import {
  approveBid,
  bidsOn,
  countOf,
  findingsAmong,
  formatMoney,
  listInWords,
  withdrawApproval,
  wordingOf,
  type Bid,
} from '@deal-workspace/shared'
import type { ReactElement } from 'react'
import { ConfirmSheet, Notice, showDone, useSheets } from '@/components/ui'
import { useDeal, useDealAction } from '@/features/current-deal'

export function ApproveSheet({ bid }: { bid: Bid }): ReactElement {
  const deal = useDeal()
  const { closeAll } = useSheets()
  const approve = useDealAction(approveBid)
  const others = bidsOn(deal, bid.bidRequestId).length - 1
  const credited = findingsAmong(deal, bid.findingIds).filter(({ outcome }) => outcome === 'credit')
  async function confirm(): Promise<{ ok: boolean }> {
    const outcome = await approve({ bidId: bid.id })
    if (outcome.ok) {
      closeAll()
      showDone('Bid approved. The repair is in Repairs.')
    }
    return outcome
  }
  return (
    <ConfirmSheet
      title={`Approve ${formatMoney(bid.amountCents, deal.workspace.country)} from ${wordingOf(deal).nameOf('person', bid.contractorId)}?`}
      text={`This creates a Pending repair${others > 0 ? ` and rejects ${countOf(others, 'other bid')}` : ''}. The app tells nobody, so let the contractors know.`}
      confirmLabel="Approve"
      onConfirm={confirm}
    >
      {credited.length > 0 && (
        <Notice
          tone="warning"
          text={`A credit is already agreed for ${listInWords(credited.map(({ title }) => title))}. Check that the seller does not pay twice.`}
        />
      )}
    </ConfirmSheet>
  )
}

export function WithdrawSheet({ bid }: { bid: Bid }): ReactElement {
  const { repairs, attachments } = useDeal()
  const { closeAll } = useSheets()
  const withdraw = useDealAction(withdrawApproval)
  const repair = repairs.find(({ bidId }) => bidId === bid.id)
  const evidence = attachments.filter(({ repairId }) => repairId === repair?.id)
  async function confirm(): Promise<{ ok: boolean }> {
    const outcome = await withdraw({ bidId: bid.id })
    if (outcome.ok) closeAll()
    return outcome
  }
  return (
    <ConfirmSheet
      destructive
      title="Withdraw this approval?"
      text="Every bid on the request returns to Received. The repair and its walkthrough item leave their lists, and Activity keeps their history."
      confirmLabel="Withdraw"
      onConfirm={confirm}
    >
      {evidence.length > 0 && (
        <Notice
          tone="warning"
          text={`This also deletes ${countOf(evidence.length, 'photo or file', 'photos or files')} on the repair.`}
        />
      )}
    </ConfirmSheet>
  )
}
