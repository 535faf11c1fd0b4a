import { refuse } from '../actions/refusal'
import type { Change } from '../actions/types'
import type { Transaction } from '../records'

export type Role = 'owner' | 'coordinator' | 'agent' | 'viewer'

export interface Actor {
  id: string
  name: string
  role: Role
}

export function managesAllDeals({ role }: Actor): boolean {
  return role === 'owner' || role === 'coordinator'
}

export function mayEditDeal(actor: Actor, transaction: Transaction): boolean {
  return (
    managesAllDeals(actor) || (actor.role === 'agent' && transaction.assignedUserId === actor.id)
  )
}

/** Refuses changes that the actor's role does not allow, judged by the stored transactions. */
export function checkRole(
  actor: Actor,
  changes: readonly Change[],
  stored: readonly Transaction[],
): void {
  if (actor.role === 'viewer') refuse('Viewers can read and export, but not edit.')
  const touched = new Set(changes.map((change) => change.transactionId))
  if (
    stored.some((transaction) => touched.has(transaction.id) && !mayEditDeal(actor, transaction))
  ) {
    refuse('You can edit only the deals that are assigned to you.')
  }
}
