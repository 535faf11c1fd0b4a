import { refuse } from '../actions/refusal'
import { runAction } from '../actions/runAction'
import type { Action, ActionContext, Applied } from '../actions/types'
import {
  dealFrom,
  dealRecordTypes,
  linkedIds,
  linkFields,
  recordKinds,
  type AnyRecord,
  type Deal,
  type RecordSet,
  type Workspace,
} from '../records'
import { checkClashes, checkStep } from './clashes'
import type { PushedRow } from './protocol'
import type { ServerCopy } from './serverCopy'

const ADDED_MEANWHILE = 'A teammate had added something that depends on it.'
const DEAL_GONE = 'Its deal is no longer there.'

const followTheRules: Action<null> = { scope: () => ({}), apply: () => undefined }

/** Whether a row changes the calendar that every deal's days are counted on. */
export function changesCounting({ type, record }: PushedRow, workspace: Workspace): boolean {
  return (
    type === 'holidayOverride' ||
    (type === 'workspace' && (record as Workspace).country !== workspace.country)
  )
}

/** A person's edit changes nothing in their deals, but their deletion must leave none behind. */
export function affectsDependents({ type, record }: PushedRow): boolean {
  return type === 'property' || (type === 'person' && !record)
}

/** The deals whose rules must hold after these rows. Call it before they are applied. */
export function affectedDeals(rows: readonly PushedRow[], copy: ServerCopy): Set<string> {
  return new Set(
    rows.flatMap((row) => {
      if (row.transactionId) return row.transactionId
      if (changesCounting(row, copy.workspace)) return copy.dealsDependingOn(copy.workspaceId)
      return affectsDependents(row) ? copy.dealsDependingOn(row.id) : []
    }),
  )
}

function checkLinks(records: RecordSet, deletedIds: ReadonlySet<string>): void {
  for (const { from, field, to } of linkFields) {
    const sources: readonly AnyRecord[] = records[from]
    if (sources.length === 0) continue
    const targets = new Set(records[to].map(({ id }) => id))
    const missing = sources
      .flatMap((record) => linkedIds(record, field))
      .find((id) => !targets.has(id))
    if (!missing) continue
    refuse(
      deletedIds.has(missing) ? ADDED_MEANWHILE : `Its ${recordKinds[to].noun} is no longer there.`,
    )
  }
}

/** What an action has done to one deal on the server. */
export interface Merge {
  id: string
  before: Deal | undefined
  deletedIds: ReadonlySet<string>
  /** False for an offer to a restored server, which sums up many actions. */
  isOneStep: boolean
}

/**
 * Checks a deal as an action and a teammate's changes leave it together. Returns what the rules
 * regenerate in it, such as a deadline that was counted from terms that have since changed.
 */
export function settleMerged(
  { id: transactionId, before, deletedIds, isOneStep }: Merge,
  copy: ServerCopy,
  context: ActionContext,
): Pick<Applied<void>, 'changes' | 'entries'> {
  const snapshot = copy.snapshotOf(transactionId)
  const { records } = snapshot
  if (records.transaction.length === 0) {
    if (dealRecordTypes.some((type) => records[type].length > 0))
      refuse(deletedIds.has(transactionId) ? ADDED_MEANWHILE : DEAL_GONE)
    return { changes: [], entries: [] }
  }
  checkLinks(records, deletedIds)
  if (records.terms.length > 1) refuse('A deal has one set of terms.')
  const after = dealFrom(records) ?? refuse(DEAL_GONE)
  if (before) checkClashes({ before, after })
  if (before && isOneStep) checkStep({ before, after })

  // The rules follow whoever pushed, even into a deal that is not theirs.
  const actor = { ...context.actor, role: 'owner' } as const
  const outcome = runAction(followTheRules, snapshot, null, { ...context, actor })
  if (!outcome.ok) throw outcome.refusal
  return outcome
}

/** A property shows only through its deals, so one without any could never be reached again. */
export function checkProperties(propertyIds: readonly string[], copy: ServerCopy): void {
  for (const id of propertyIds) {
    const hasDeal = copy
      .dealsDependingOn(id)
      .some((dealId) => copy.find('transaction', dealId)?.propertyId === id)
    if (copy.find('property', id) && !hasDeal) refuse(DEAL_GONE)
  }
}
