import { isSameValue } from '../actions/draft'
import type { ActionContext } from '../actions/types'
import { fieldChanges, type FieldChange } from '../activity/describeChange'
import { assigneeName } from '../deals/assignment'
import {
  fileKeysOf,
  recordKinds,
  wordingFrom,
  type ActivityEntry,
  type AnyRecord,
  type Offer,
  type RecordKind,
  type RecordOf,
  type RecordType,
  type Transaction,
  type Wording,
} from '../records'
import { haveSameValues } from './conflicts'
import type { PushedAction, Receipt, RecordItem, Teammate } from './protocol'
import type { Held } from './serverCopy'

/** One record's two states. Null is a deletion or, for the winner, a record that never got there. */
export interface Loss extends Pick<RecordItem, 'type' | 'id' | 'transactionId'> {
  loser: AnyRecord | null
  winner: AnyRecord | null
  /** The action that lost, and whose it was. */
  lostBy: Pick<Receipt, 'id' | 'actorId' | 'actorName'>
}

/** Members are not records, so a record's own wording cannot name its assignee. */
function assignmentChange({ type, loser, winner }: Loss, teammates: Teammate[]): FieldChange[] {
  if (type !== 'transaction' || !loser || !winner) return []
  const [from, to] = [winner, loser].map((deal) => (deal as Transaction).assignedUserId)
  if (from === to) return []
  const name = (userId: string | null = null): string => assigneeName(userId, teammates)
  return [{ field: 'assignedUserId', name: 'Assigned to', from: name(from), to: name(to) }]
}

/** An offer's terms are one field, which its own wording leaves to a note. */
function offeredTerms({ type, loser, winner }: Loss, wording: Wording): string[] {
  const [kept, lost] = [winner, loser].map((offer) => (offer as Offer | null)?.proposed)
  if (type !== 'offer' || !lost || isSameValue(kept, lost)) return []
  return fieldChanges('terms', null, lost, wording).map(({ name, to }) => `${name}: ${to}`)
}

function losingValues(loss: Loss, wording: Wording, teammates: Teammate[]): string[] {
  const { type, loser, winner } = loss
  if (!loser) return ['Its deletion was not kept']
  const changes = [
    ...fieldChanges(type, winner, loser, wording),
    ...assignmentChange(loss, teammates),
  ]
  return [
    ...changes.map(({ name, from, to }) =>
      winner ? `${name}: ${to ?? 'blank'} (kept: ${from ?? 'blank'})` : `${name}: ${to}`,
    ),
    ...offeredTerms(loss, wording),
  ]
}

/** Deleting a deal deletes all that is in it, which needs no entry of its own. */
function worthLogging(losses: readonly Loss[]): Loss[] {
  const deletedDeals = new Set(
    losses.filter(({ type, loser }) => type === 'transaction' && !loser).map(({ id }) => id),
  )
  return losses.filter(
    ({ type, transactionId, loser, winner }) =>
      !haveSameValues(type, loser, winner) &&
      (type === 'transaction' || !deletedDeals.has(transactionId ?? '')),
  )
}

/** The "overwritten" entries of an action's conflicts. The last line of each gives the reason. */
export function overwrittenEntries(
  losses: readonly Loss[],
  reason: string,
  action: PushedAction,
  { copy, teammates }: Held,
  context: ActionContext,
): ActivityEntry[] {
  const losers = new Map(losses.map((loss) => [loss.id, loss]))
  const wording = wordingFrom(copy.workspace, <Type extends RecordType>(type: Type, id: string) => {
    const loss = losers.get(id)
    const lost = loss?.type === type ? (loss.loser ?? loss.winner) : null
    return (lost as RecordOf<Type> | null) ?? copy.find(type, id)
  })
  // The server no longer knows the address of a deleted deal.
  const addresses = new Map(action.entries.map((entry) => [entry.transactionId, entry.address]))

  return worthLogging(losses).map((loss) => {
    const { type, id, transactionId, loser, winner, lostBy } = loss
    const { section } = recordKinds[type] as RecordKind<AnyRecord>
    return {
      id: context.newId(),
      version: 1,
      // An entry of a deal that never reached the server shows in the workspace's own trail.
      transactionId: transactionId && copy.item(transactionId) ? transactionId : null,
      address:
        transactionId &&
        (addresses.get(transactionId) ?? wording.nameOf('transaction', transactionId)),
      actionId: lostBy.id,
      actorId: lostBy.actorId,
      actorName: lostBy.actorName,
      action: 'overwritten',
      targetType: type,
      targetId: id,
      targetLabel: wording.nameOf(type, id),
      section: typeof section === 'function' ? section((loser ?? winner) as AnyRecord) : section,
      detail: [...losingValues(loss, wording, teammates), reason].join('\n'),
      at: context.now,
      importedBy: null,
      fileKey:
        fileKeysOf(type, loser).find((key) => !fileKeysOf(type, winner).includes(key)) ?? null,
    }
  })
}

export function reasonOf({ detail }: ActivityEntry): string {
  return detail.slice(detail.lastIndexOf('\n') + 1)
}
