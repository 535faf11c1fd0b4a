import {
  attachmentsOf,
  countOf,
  deleteRepair,
  listInWords,
  setRepairStatus,
  type Repair,
} from '@deal-workspace/shared'
import type { ReactElement } from 'react'
import { ConfirmSheet } from '@/components/ui'
import { useDeal, useDealAction, useDealLinks } from '@/features/current-deal'

export function ReopenRepairSheet({ repair }: { repair: Repair }): ReactElement {
  const setStatus = useDealAction(setRepairStatus)
  const isVerified = useDeal().checklistItems.some(
    ({ repairId, state }) => repairId === repair.id && state === 'done',
  )
  return (
    <ConfirmSheet
      title="Reopen this repair?"
      text={`It returns to In progress and keeps its evidence.${isVerified ? ' Its Verify item is unticked.' : ''}`}
      confirmLabel="Reopen repair"
      onConfirm={() => setStatus({ repairId: repair.id, status: 'in_progress' })}
    />
  )
}

export function DeleteRepairSheet({ repair }: { repair: Repair }): ReactElement {
  const deal = useDeal()
  const remove = useDealAction(deleteRepair)
  const { openRecord } = useDealLinks()
  const { id: repairId, bidId } = repair
  if (bidId) {
    return (
      <ConfirmSheet
        title="This repair comes from a bid"
        text="To remove it, withdraw the bid's approval. The other bids then return to Received."
        confirmLabel="Open the bid"
        onConfirm={async () => {
          openRecord('bids', bidId)
          return { ok: true }
        }}
      />
    )
  }
  const verification = deal.checklistItems.find((item) => item.repairId === repairId)
  const files =
    attachmentsOf(deal, { repairId }).length +
    (verification ? attachmentsOf(deal, { checklistItemId: verification.id }).length : 0)
  const losses = [
    'the repair',
    ...(verification ? ['its Verify item'] : []),
    ...(files > 0 ? [countOf(files, 'attachment')] : []),
  ]
  return (
    <ConfirmSheet
      destructive
      title="Delete this repair?"
      text={`This deletes ${listInWords(losses)}. The findings stay, and so does the history in Activity.`}
      confirmLabel="Delete repair"
      onConfirm={() => remove({ repairId })}
    />
  )
}
