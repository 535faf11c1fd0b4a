import type { ActionContext } from '../actions/types'
import type { ActivityEntry } from '../records'
import { grouped } from '../values/grouped'
import type { PushedAction, PushedRow } from './protocol'

const ENTRIES_PER_ACTION = 500
const NOTE = 'Sent again from this device, after the server was restored from a backup'

/** A device's row that a restored server does not know. */
export interface UnknownRow extends PushedRow {
  /** Otherwise the server's copy has changed since the restore, and this one will be logged as overwritten. */
  isNewer: boolean
}

/** What a device holds and a restored server does not. */
export interface Unknown {
  rows: readonly UnknownRow[]
  entries: readonly ActivityEntry[]
  /** The queued actions that the server had not accepted. */
  unconfirmedIds: ReadonlySet<string>
  propertyOfDeal: ReadonlyMap<string, string>
}

export function isOfferNote({ detail, importedBy }: ActivityEntry): boolean {
  return detail === NOTE && importedBy === null
}

/** The entry that every action needs, saying where its rows came from. */
function noteOf(row: PushedRow, id: string, { actor, now, newId }: ActionContext): ActivityEntry {
  return {
    id: newId(),
    version: 1,
    transactionId: row.transactionId,
    address: null,
    actionId: id,
    actorId: actor.id,
    actorName: actor.name,
    action: 'updated',
    targetType: row.transactionId ? 'transaction' : row.type,
    targetId: row.transactionId ?? row.id,
    targetLabel: '',
    section: 'overview',
    detail: NOTE,
    at: now,
    importedBy: null,
    fileKey: null,
  }
}

/** People and settings first, then each deal whole, then deleted people, then rows that lose. */
function rowGroups({ rows, propertyOfDeal }: Unknown): PushedRow[][] {
  const newer = rows.filter(({ isNewer }) => isNewer)
  const propertyIds = new Set(newer.filter(({ type }) => type === 'property').map(({ id }) => id))
  const parts = grouped(newer, ({ type, transactionId, record }) => {
    if (transactionId || type === 'property') return 'deals'
    return type === 'person' && !record ? 'last' : 'first'
  })
  // A property comes and goes together with its deals.
  const deals = grouped(parts.get('deals') ?? [], ({ id, transactionId }) => {
    const propertyId = propertyOfDeal.get(transactionId ?? id)
    return propertyId && propertyIds.has(propertyId) ? propertyId : (transactionId ?? id)
  })
  const alone = (some: readonly PushedRow[] = []): PushedRow[][] => some.map((row) => [row])
  return [
    ...alone(parts.get('first')),
    ...deals.values(),
    ...alone(parts.get('last')),
    ...alone(rows.filter(({ isNewer }) => !isNewer)),
  ]
}

/**
 * Groups what a restored server lacks into actions that can each stand alone. Rows go with their
 * entries. The trail that the server once had follows by itself, so that it outlives a refusal.
 */
export function offersFor(unknown: Unknown, context: ActionContext): PushedAction[] {
  const entries = unknown.entries.map((entry) => ({ ...entry, importedBy: context.actor.name }))
  const places = new Map(entries.map(({ id }, place) => [id, place]))
  const placeOf = ({ id }: ActivityEntry): number => places.get(id) ?? 0
  const byTarget = grouped(entries, ({ targetId }) => targetId)

  const offers = rowGroups(unknown).map((rows) => {
    const id = context.newId()
    const named = rows.find(({ transactionId }) => transactionId) ?? (rows[0] as PushedRow)
    const told = rows.flatMap((row) => byTarget.get(row.id) ?? [])
    told.sort((left, right) => placeOf(left) - placeOf(right))
    return { id, rows, entries: [...told, noteOf(named, id, context)] }
  })
  const history = grouped(
    entries.filter(({ actionId }) => !unknown.unconfirmedIds.has(actionId)),
    (entry) => entry.transactionId ?? Math.floor(placeOf(entry) / ENTRIES_PER_ACTION),
  )
  return [
    ...offers,
    ...[...history.values()].map((trail) => ({ id: context.newId(), rows: [], entries: trail })),
  ]
}
