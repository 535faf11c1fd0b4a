import type { ActionContext } from '../actions/types'
import type { ActivityEntry } from '../records'
import type { PushedAction, PushedRow } from './protocol'

const LOOSE_ENTRIES_PER_ACTION = 500

/** A device's row that a restored server does not know. */
export interface UnknownRow extends PushedRow {
  /** Otherwise the server's copy has changed since the restore, and this one will be logged as overwritten. */
  isNewer: boolean
}

interface Offer {
  rows: PushedRow[]
  entries: ActivityEntry[]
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
    detail: 'Sent again from this device, after the server was restored from a backup',
    at: now,
    importedBy: null,
    fileKey: null,
  }
}

/**
 * Groups what a restored server lacks into actions that can each stand alone: people and settings
 * first, then each deal whole, then deleted people, then rows that lose.
 */
export function offersFor(
  unknown: readonly UnknownRow[],
  entries: readonly ActivityEntry[],
  propertyOfDeal: ReadonlyMap<string, string>,
  context: ActionContext,
): PushedAction[] {
  const newer = unknown.filter(({ isNewer }) => isNewer)
  const propertyIds = new Set(newer.filter(({ type }) => type === 'property').map(({ id }) => id))
  const deals = new Map<string, Offer>()

  /** A property comes and goes together with its deals. */
  function offerOf(id: string): Offer {
    const propertyId = propertyOfDeal.get(id)
    const key = propertyId && propertyIds.has(propertyId) ? propertyId : id
    if (!deals.has(key)) deals.set(key, { rows: [], entries: [] })
    return deals.get(key) as Offer
  }

  const first: PushedRow[] = []
  const last: PushedRow[] = []
  for (const row of newer) {
    if (row.transactionId || row.type === 'property')
      offerOf(row.transactionId ?? row.id).rows.push(row)
    else (row.type === 'person' && !row.record ? last : first).push(row)
  }
  const loose: Offer[] = []
  for (const entry of entries) {
    if (
      !entry.transactionId &&
      (loose.at(-1)?.entries.length ?? Infinity) >= LOOSE_ENTRIES_PER_ACTION
    )
      loose.push({ rows: [], entries: [] })
    const offer = entry.transactionId ? offerOf(entry.transactionId) : loose.at(-1)
    offer?.entries.push({ ...entry, importedBy: context.actor.name })
  }

  const alone = (row: PushedRow): Offer => ({ rows: [row], entries: [] })
  return [
    ...first.map(alone),
    ...deals.values(),
    ...last.map(alone),
    ...unknown.filter(({ isNewer }) => !isNewer).map(alone),
    ...loose,
  ].map(({ rows, entries: imported }) => {
    const id = context.newId()
    const named = rows.find(({ transactionId }) => transactionId) ?? rows[0]
    return { id, rows, entries: [...imported, ...(named ? [noteOf(named, id, context)] : [])] }
  })
}
