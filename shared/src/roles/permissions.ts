import type { Transaction } from '../records'

export type Role = 'owner' | 'coordinator' | 'agent' | 'viewer'

export interface Actor {
  id: string
  name: string
  role: Role
}

type Assigned = Pick<Transaction, 'assignedUserId'>

/** Adds and edits people, and starts deals. */
export function mayEdit({ role }: Actor): boolean {
  return role !== 'viewer'
}

/** Edits and assigns every deal, undoes stages, deletes people, and sets how dates are counted. */
export function managesAllDeals({ role }: Actor): boolean {
  return role === 'owner' || role === 'coordinator'
}

/** Manages the members, and the workspace's name and branding. */
export function ownsWorkspace({ role }: Actor): boolean {
  return role === 'owner'
}

export function mayEditDeal(actor: Actor, { assignedUserId }: Assigned): boolean {
  return managesAllDeals(actor) || (mayEdit(actor) && assignedUserId === actor.id)
}

/** Covers adding a deal to it too, which would take the property out of its agent's hands. */
export function mayEditProperty(actor: Actor, itsDeals: readonly Assigned[]): boolean {
  return mayEdit(actor) && itsDeals.every((deal) => mayEditDeal(actor, deal))
}

/** Each rule in the words of its refusal. */
export const roleLimits = {
  viewer: 'Viewers can read and export, but not edit.',
  deal: 'You can edit only the deals that are assigned to you.',
  property: 'You can change a property only when all its deals are assigned to you.',
  assigning: 'Only an owner or coordinator can assign a deal.',
  undoing: 'Only an owner or coordinator can undo a stage.',
  movingDeal: 'Only an owner or coordinator can move a deal to another property.',
  deletingPeople: 'Only an owner or coordinator can delete a person.',
  region:
    'Only an owner or coordinator can change the country, time zone, holidays or default reminder.',
  identity: "Only an owner can change the workspace's name, brokerage or branding.",
}
