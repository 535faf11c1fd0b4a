import { dealAction, type DealAction } from '../actions/dealAction'
import { refuse } from '../actions/refusal'
import type { Transaction } from '../records'
import { mayEdit, type Actor } from '../roles'
import type { Teammate } from '../sync'

export function mayHoldDeals(teammate: Teammate): boolean {
  return teammate.status === 'active' && mayEdit(teammate)
}

export function assigneeName(userId: string | null, teammates: readonly Teammate[]): string {
  if (userId === null) return 'Unassigned'
  const teammate = teammates.find(({ id }) => id === userId)
  if (!teammate) return 'Former member'
  return teammate.status === 'active' ? teammate.name : `${teammate.name} (removed)`
}

/** For an actor who may not edit the deal. */
export function whyReadOnly(
  actor: Actor,
  { assignedUserId }: Transaction,
  teammates: readonly Teammate[],
): string {
  if (!mayEdit(actor)) return 'Read-only: you are a viewer'
  const holder = assignedUserId ? assigneeName(assignedUserId, teammates) : 'nobody'
  return `Read-only: assigned to ${holder}`
}

interface Assignment {
  userId: string | null
  /** Members are not records, so the action is handed them. */
  teammates: readonly Teammate[]
}

export const assignDeal: DealAction<Assignment> = dealAction(
  (draft, { transaction }, { userId, teammates }) => {
    const { id, assignedUserId } = transaction
    if (userId === assignedUserId) return
    if (userId !== null && !teammates.some((one) => one.id === userId && mayHoldDeals(one))) {
      refuse('A deal can be assigned only to an owner, coordinator or agent of this workspace.')
    }
    draft.update('transaction', id, { assignedUserId: userId, updatedAt: draft.context.now })
    const [from, to] = [assignedUserId, userId].map((one) => assigneeName(one, teammates))
    draft.note(id, `Assigned to: ${from} → ${to}`)
  },
)
