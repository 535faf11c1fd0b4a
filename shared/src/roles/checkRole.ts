import { isSameValue } from '../actions/draft'
import { refuse } from '../actions/refusal'
import type { Change } from '../actions/types'
import {
  fieldOf,
  transactionIdOf,
  type AnyRecord,
  type Transaction,
  type Workspace,
} from '../records'
import { stagesAhead } from '../stages/order'
import {
  managesAllDeals,
  mayEdit,
  mayEditDeal,
  mayEditProperty,
  ownsWorkspace,
  roleLimits,
  type Actor,
} from './permissions'

type RowChange = Pick<Change, 'type' | 'id' | 'transactionId' | 'before' | 'after'>

interface States<Shape> {
  before: Shape | null
  after: Shape | null
}

/** Any other field is the owner's, so a field that is added later starts out guarded. */
const coordinatorFields: readonly string[] = [
  'version',
  'country',
  'timeZone',
  'defaultReminderMinutes',
] satisfies (keyof Workspace)[]

function editedFields(before: AnyRecord, after: AnyRecord): string[] {
  return Object.keys({ ...before, ...after }).filter(
    (field) => !isSameValue(fieldOf(before, field), fieldOf(after, field)),
  )
}

function checkWorkspace(actor: Actor, { before, after }: States<Workspace>): void {
  if (before?.kind === 'shared' && after?.kind !== 'shared') {
    refuse('A shared workspace cannot be deleted or made local.')
  }
  if (ownsWorkspace(actor)) return
  const isRegionOnly =
    before && after && editedFields(before, after).every((one) => coordinatorFields.includes(one))
  if (!isRegionOnly) refuse(roleLimits.identity)
  if (!managesAllDeals(actor)) refuse(roleLimits.region)
}

function goesBack(before: Transaction, after: Transaction): boolean {
  const open = [before.stage, ...stagesAhead(before.stage), 'cancelled']
  const keepsHistory = before.earlierStages.every((stage, at) => stage === after.earlierStages[at])
  return !open.includes(after.stage) || !keepsHistory
}

function checkTransaction(actor: Actor, { before, after }: States<Transaction>): void {
  if (managesAllDeals(actor) || !after) return
  if (after.assignedUserId !== (before ? before.assignedUserId : actor.id)) {
    refuse(roleLimits.assigning)
  }
  if (before && goesBack(before, after)) refuse(roleLimits.undoing)
  if (before && before.propertyId !== after.propertyId) refuse(roleLimits.movingDeal)
}

/** A row that left its deal would be judged by the wrong assignee, so no role may move one. */
function checkStaysInDeal({ type, transactionId, before, after }: RowChange): void {
  for (const record of [before, after]) {
    if (record && transactionIdOf(type, record) !== transactionId) {
      refuse('A record cannot be moved to another deal.')
    }
  }
}

function checkRow(actor: Actor, change: RowChange): void {
  switch (change.type) {
    case 'workspace':
      return checkWorkspace(actor, change as States<Workspace>)
    case 'transaction':
      return checkTransaction(actor, change as States<Transaction>)
    case 'holidayOverride':
      if (!managesAllDeals(actor)) refuse(roleLimits.region)
      return
    case 'person':
      if (!change.after && !managesAllDeals(actor)) refuse(roleLimits.deletingPeople)
  }
}

/** The properties that are written, or given a new deal. `checkRole` needs all their deals. */
export function touchedPropertyIds(changes: readonly RowChange[]): string[] {
  return changes.flatMap(({ type, id, before, after }) => {
    if (type === 'property') return id
    return type === 'transaction' && !before && after ? (after as Transaction).propertyId : []
  })
}

/**
 * Refuses changes that the actor's role does not allow. It judges rows, never the action that made
 * them, because the server runs it on whatever a client pushes. `stored` holds each touched deal
 * and every deal of a touched property, as they were before the changes.
 */
export function checkRole(
  actor: Actor,
  changes: readonly RowChange[],
  stored: readonly Transaction[],
): void {
  if (!mayEdit(actor)) refuse(roleLimits.viewer)
  changes.forEach(checkStaysInDeal)

  for (const propertyId of touchedPropertyIds(changes)) {
    const itsDeals = stored.filter((deal) => deal.propertyId === propertyId)
    if (!mayEditProperty(actor, itsDeals)) refuse(roleLimits.property)
  }
  const touched = new Set(changes.map(({ transactionId }) => transactionId))
  if (stored.some((deal) => touched.has(deal.id) && !mayEditDeal(actor, deal))) {
    refuse(roleLimits.deal)
  }
  for (const change of changes) checkRow(actor, change)
}
