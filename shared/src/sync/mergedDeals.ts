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
  type RecordType,
  type Workspace,
} from '../records'
import { checkClashes, checkStep, clashingTypes } from './clashes'
import { isOfferNote } from './offers'
import type { PushedAction, PushedRow } from './protocol'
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

function affectedDeals(rows: readonly PushedRow[], copy: ServerCopy): Set<string> {
  const dependedOn = new Set(
    rows.flatMap((row) => {
      if (changesCounting(row, copy.workspace)) return copy.workspaceId
      return affectsDependents(row) ? row.id : []
    }),
  )
  return new Set([
    ...rows.flatMap(({ transactionId }) => transactionId ?? []),
    ...[...dependedOn].flatMap((id) => copy.dealsDependingOn(id)),
  ])
}

/** What an action does to one deal on the server. */
export interface Merge {
  transactionId: string
  /** Left out where the deal is new, or the action cannot clash with it. */
  before: Deal | undefined
  deletedIds: ReadonlySet<string>
  writtenTypes: ReadonlySet<RecordType>
  /** False for an offer to a restored server, which sums up many actions. */
  isOneStep: boolean
}

/** The deals whose rules must hold after an action. Call it before its rows are applied. */
export function mergesOf({ rows, entries }: PushedAction, copy: ServerCopy): Merge[] {
  const deletedIds = new Set(rows.filter(({ record }) => !record).map(({ id }) => id))
  const writtenTypes = new Set(rows.map(({ type }) => type))
  const mayClash = clashingTypes.some((type) => writtenTypes.has(type))
  const isOneStep = !entries.some(isOfferNote)
  return [...affectedDeals(rows, copy)].map((transactionId) => {
    const before = mayClash ? dealFrom(copy.snapshotOf(transactionId).records) : undefined
    return { transactionId, before, deletedIds, writtenTypes, isOneStep }
  })
}

/** Unless something was deleted, only the written records can have a link that leads nowhere. */
function checkLinks(records: RecordSet, { deletedIds, writtenTypes }: Merge): void {
  for (const { from, field, to } of linkFields) {
    if (deletedIds.size === 0 && !writtenTypes.has(from)) continue
    const sources: readonly AnyRecord[] = records[from]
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

/** Plain edits of one deal, summed up so that its rules run once. Undefined where `next` is not one. */
export function summed(earlier: Merge | undefined, next: Merge): Merge | undefined {
  if (next.before || next.deletedIds.size > 0) return undefined
  return {
    ...next,
    writtenTypes: new Set([...(earlier?.writtenTypes ?? []), ...next.writtenTypes]),
  }
}

/**
 * Checks a deal as an action and a teammate's changes leave it together. Returns what the rules
 * regenerate in it, such as a deadline that was counted from terms that have since changed.
 */
export function settleMerged(
  merge: Merge,
  copy: ServerCopy,
  context: ActionContext,
): Pick<Applied<void>, 'changes' | 'entries'> {
  const { transactionId, before, deletedIds, isOneStep } = merge
  const snapshot = copy.snapshotOf(transactionId)
  const { records } = snapshot
  if (records.transaction.length === 0) {
    if (dealRecordTypes.some((type) => records[type].length > 0))
      refuse(deletedIds.has(transactionId) ? ADDED_MEANWHILE : DEAL_GONE)
    return { changes: [], entries: [] }
  }
  checkLinks(records, merge)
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
