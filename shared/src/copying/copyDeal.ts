import type { Draft } from '../actions/draft'
import { refuse } from '../actions/refusal'
import type { Action, Snapshot } from '../actions/types'
import { movesBetween, type DateMove } from '../deadlines/dateMoves'
import { regenerateDeadlines } from '../deadlines/rules'
import { UNNAMED_USER } from '../printouts/profile'
import {
  dealFrom,
  dealRecordTypes,
  type ActivityEntry,
  type AnyRecord,
  type Deal,
  type RecordType,
} from '../records'
import { formatDate } from '../values'

/** One deal as its own workspace holds it, with its trail and that of its people, oldest first. */
export interface DealCopy extends Snapshot {
  entries: readonly ActivityEntry[]
}

export interface CopyResult {
  wasThere: boolean
  /** The open deadlines that this workspace's country and holidays count differently. */
  moves: DateMove[]
}

/** Local calls a user with no name "You", which each teammate would take for themselves. */
function inNameOf(name: string, { records, tombstones, entries }: DealCopy): DealCopy {
  const checklistItem = records.checklistItem.map((item) =>
    item.doneBy === UNNAMED_USER ? { ...item, doneBy: name } : item,
  )
  return {
    records: { ...records, checklistItem },
    tombstones,
    entries: entries.map((entry) =>
      entry.actorName === UNNAMED_USER ? { ...entry, actorName: name } : entry,
    ),
  }
}

/** Returns the ids of those that were not here yet. The rest stay as this workspace has them. */
function bringIn(draft: Draft, type: RecordType, records: readonly AnyRecord[]): string[] {
  const missing = records.filter(({ id }) => !draft.find(type, id))
  for (const record of missing) draft.quiet(draft.create(type, record).id)
  return missing.map(({ id }) => id)
}

function recount(draft: Draft, source: Deal): DateMove[] {
  const { id } = source.transaction
  regenerateDeadlines(draft, draft.deal(id))
  return movesBetween(source, draft.deal(id)).filter(({ outcome }) => outcome !== 'stays')
}

function wordRecount({ title, from, to }: DateMove): string {
  return `${title}, recounted here: ${formatDate(from)} → ${to ? formatDate(to) : 'no date'}`
}

/** Runs in the shared workspace. The deal keeps its ids and becomes the actor's. */
export const copyDeal: Action<DealCopy, CopyResult> = {
  scope: ({ records }) => ({
    transactionIds: records.transaction.map(({ id }) => id),
    propertyId: records.property[0]?.id,
    personIds: records.person.map(({ id }) => id),
  }),
  apply(draft, copy) {
    const { actor } = draft.context
    const { records, tombstones, entries } = inNameOf(actor.name, copy)
    const source = dealFrom(records) ?? refuse('That deal no longer exists.')
    const { id } = source.transaction
    if (draft.find('transaction', id)) return { wasThere: true, moves: [] }

    const newPeople = bringIn(draft, 'person', source.people)
    bringIn(draft, 'property', [source.property])
    draft.create('transaction', { ...source.transaction, assignedUserId: actor.id })
    // Each type links only to those before it.
    for (const type of dealRecordTypes) bringIn(draft, type, records[type])
    for (const tombstone of tombstones) {
      if (tombstone.dismissed && tombstone.transactionId === id) draft.dismiss(tombstone)
    }
    draft.adopt(
      entries.filter((entry) => entry.transactionId === id || newPeople.includes(entry.targetId)),
    )

    const moves = recount(draft, source)
    draft.note(id, ['Copied from Local', ...moves.map(wordRecount)].join('\n'))
    return { wasThere: false, moves }
  },
}
