import { dealAction, type DealAction } from '../actions/dealAction'
import type { Draft } from '../actions/draft'
import { refuse } from '../actions/refusal'
import { attachmentsOf } from '../attachments/owner'
import {
  MAX_LINE_LENGTH,
  type Deal,
  type Finding,
  type Repair,
  type RepairStatus,
} from '../records'
import type { RepairDetails } from './forms'

/** Starts a Pending repair, paid for by the seller until the user says otherwise. */
export function createRepair(
  draft: Draft,
  deal: Deal,
  { title, bidId, findingIds }: Pick<Repair, 'title' | 'bidId' | 'findingIds'>,
): Repair {
  for (const id of findingIds) {
    if (draft.get('finding', id).outcome !== 'open') continue
    draft.update('finding', id, { outcome: 'repair_requested' })
  }
  return draft.create('repair', {
    transactionId: deal.transaction.id,
    title,
    bidId,
    findingIds,
    scheduledDate: null,
    status: 'pending',
    payer: 'seller',
    notes: null,
    completedAt: null,
    createdAt: draft.context.now,
  })
}

function reasonNotToRepair({ repairs }: Deal, finding: Finding): string | undefined {
  if (repairs.some(({ findingIds }) => findingIds.includes(finding.id))) {
    return `"${finding.title}" already has a repair.`
  }
  return finding.outcome === 'credit'
    ? `"${finding.title}" is settled by a credit. Change its outcome first.`
    : undefined
}

/** The findings that a repair without a bid can still be made from. */
export function repairableFindings(deal: Deal): Finding[] {
  return deal.findings.filter((finding) => !reasonNotToRepair(deal, finding))
}

function titleFor([first, ...others]: readonly Finding[]): string {
  if (!first) refuse('Choose at least one finding.', 'findingIds')
  const rest = others.length > 0 ? ` and ${others.length} more` : ''
  return first.title.slice(0, MAX_LINE_LENGTH - rest.length) + rest
}

/** A repair that the seller arranges, straight from findings. */
export const addRepair: DealAction<{ findingIds: readonly string[] }, Repair> = dealAction(
  (draft, deal, input) => {
    const findingIds = [...new Set(input.findingIds)]
    const findings = findingIds.map((id) => draft.get('finding', id))
    for (const finding of findings) {
      const reason = reasonNotToRepair(deal, finding)
      if (reason) refuse(reason, 'findingIds')
      draft.update('finding', finding.id, { outcome: 'repair_requested' })
    }
    return createRepair(draft, deal, { title: titleFor(findings), bidId: null, findingIds })
  },
)

const statusBeforeWork = (scheduledDate: string | null): RepairStatus =>
  scheduledDate ? 'scheduled' : 'pending'

export const editRepair: DealAction<RepairDetails & { repairId: string }> = dealAction(
  (draft, _deal, { repairId, title, scheduledDate, payer, notes }) => {
    const { status } = draft.get('repair', repairId)
    const hasBegun = status === 'in_progress' || status === 'complete'
    draft.update('repair', repairId, {
      title,
      scheduledDate,
      payer,
      notes,
      status: hasBegun ? status : statusBeforeWork(scheduledDate),
    })
  },
)

/** Leaving Complete reopens the repair, and a tick that verified it no longer holds. */
export const setRepairStatus: DealAction<{ repairId: string; status: RepairStatus }> = dealAction(
  (draft, deal, { repairId, status }) => {
    const repair = draft.get('repair', repairId)
    if (status === repair.status) return
    if (status === 'complete' && attachmentsOf(deal, { repairId }).length === 0) {
      refuse('Attach a photo or file of the finished work before you mark it complete.')
    }
    if (status === 'scheduled' && !repair.scheduledDate) refuse('Set the scheduled date first.')
    draft.update('repair', repairId, {
      status,
      scheduledDate: status === 'pending' ? null : repair.scheduledDate,
      completedAt: status === 'complete' ? draft.context.now : null,
    })
    const verification = deal.checklistItems.find((item) => item.repairId === repairId)
    if (repair.status === 'complete' && verification?.state === 'done') {
      draft.update('checklistItem', verification.id, { state: 'open', doneBy: null, doneAt: null })
      draft.note(verification.id, 'The repair was reopened')
    }
  },
)

export const deleteRepair: DealAction<{ repairId: string }> = dealAction(
  (draft, _deal, { repairId }) => {
    const { bidId, status } = draft.get('repair', repairId)
    if (status === 'complete') refuse('A complete repair cannot be deleted. Reopen it first.')
    if (bidId) refuse('This repair comes from an approved bid. Withdraw the approval in Bids.')
    draft.remove('repair', repairId)
  },
)
