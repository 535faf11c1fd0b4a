import { refuse } from '../actions/refusal'
import type { Change } from '../actions/types'
import type { ActivityEntry, Transaction } from '../records'
import { checkRole, mayEditDeal, touchedPropertyIds, type Actor } from '../roles'
import type { PushedAction, PushedRow } from './protocol'
import type { ServerCopy } from './serverCopy'

/** The stored deals that these changes are in, with each deal of the properties that they touch. */
function storedDeals(changes: readonly Change[], copy: ServerCopy): Transaction[] {
  const ids = new Set([
    ...changes.flatMap(({ transactionId }) => transactionId ?? []),
    ...touchedPropertyIds(changes).flatMap((id) => copy.dealsDependingOn(id)),
  ])
  return [...ids].flatMap((id) => copy.find('transaction', id) ?? [])
}

function checkEntry(entry: ActivityEntry, action: PushedAction, actor: Actor): void {
  if (entry.importedBy !== null) return
  if (entry.actorId !== actor.id) refuse('An Activity entry can be in your own name only.')
  if (
    entry.actionId !== action.id ||
    entry.action === 'overwritten' ||
    entry.targetType === 'member'
  )
    refuse('Only the server writes that kind of Activity entry.')
}

/**
 * Refuses an action that the actor may not take. A row that will not be applied differs from the
 * server's copy in a teammate's edits too, so only the record that it touches is judged.
 */
export function authorise(
  action: PushedAction,
  willNotApply: (row: PushedRow) => boolean,
  copy: ServerCopy,
  actor: Actor,
  storedEntryIds: ReadonlySet<string>,
): void {
  const changes = action.rows.map((row): Change => {
    const current = copy.item(row.id)
    if (current && (current.type !== row.type || current.transactionId !== row.transactionId))
      refuse('A record cannot move to another deal or become another kind of record.')
    const before = current?.record ?? null
    return { ...row, before, after: before && willNotApply(row) ? before : row.record }
  })
  checkRole(actor, changes, storedDeals(changes, copy))

  for (const entry of action.entries) {
    checkEntry(entry, action, actor)
    if (entry.importedBy === null && storedEntryIds.has(entry.id))
      refuse('Activity entries cannot be changed.')
    const deal = entry.transactionId && copy.find('transaction', entry.transactionId)
    if (deal && !mayEditDeal(actor, deal))
      refuse('You can add to the trail only of the deals that are assigned to you.')
  }
}
