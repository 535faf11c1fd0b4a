import type { Draft } from '../actions/draft'
import type { Change } from '../actions/types'
import {
  recordKinds,
  type ActivityEntry,
  type AnyRecord,
  type RecordKind,
  type Wording,
} from '../records'
import { fieldChanges, wordFieldChange } from './describeChange'

function detailLines({ type, before, after }: Change, label: string, wording: Wording): string[] {
  const fields = fieldChanges(type, before, after, wording)
  if (before && after) return fields.map(wordFieldChange)
  return fields.flatMap(({ name, from, to }) => {
    const value = to ?? from
    return value === null || value === label ? [] : `${name}: ${value}`
  })
}

/** A property's change shows in the trail of each of its deals. */
function trailsOf(change: Change, draft: Draft): (string | null)[] {
  const deals =
    change.type === 'property'
      ? draft.all('transaction').filter(({ propertyId }) => propertyId === change.id)
      : []
  return deals.length > 0 ? deals.map(({ id }) => id) : [change.transactionId]
}

export function entriesFor(draft: Draft, actionId: string): ActivityEntry[] {
  const { wording, context } = draft
  const told = draft.changes.filter(({ id }) => !draft.quietIds.has(id))
  const own = told.flatMap((change) => {
    const { section } = recordKinds[change.type] as RecordKind<AnyRecord>
    const record = (change.after ?? change.before) as AnyRecord
    const targetLabel = wording.nameOf(change.type, change.id)
    const detail = [...detailLines(change, targetLabel, wording), draft.notes.get(change.id)]
      .filter(Boolean)
      .join('\n')

    return trailsOf(change, draft).map((transactionId): ActivityEntry => ({
      id: context.newId(),
      version: 1,
      transactionId,
      address: transactionId && wording.nameOf('transaction', transactionId),
      actionId,
      actorId: context.actor.id,
      actorName: context.actor.name,
      action: change.before ? (change.after ? 'updated' : 'deleted') : 'created',
      targetType: change.type,
      targetId: change.id,
      targetLabel,
      section: typeof section === 'function' ? section(record) : section,
      detail,
      at: context.now,
      importedBy: null,
      fileKey: null,
    }))
  })
  return [...draft.adoptedEntries, ...own]
}
