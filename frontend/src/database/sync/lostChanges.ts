import {
  fileKeysOf,
  isOfferNote,
  reasonOf,
  type ActivityEntry,
  type FeedItem,
  type PushedAction,
} from '@deal-workspace/shared'
import type { Database, Tables } from '../schema'

type LostChange = Tables['lostChange']

async function keep(trx: Database, changes: readonly LostChange[]): Promise<void> {
  for (const change of changes) {
    await trx
      .insertInto('lostChange')
      .values(change)
      .onConflict((on) => on.doNothing())
      .execute()
  }
}

/** Keeps what the user must be told of each refused action, with any file that it would have added. */
export async function noteRefusedActions(trx: Database, userId: string): Promise<void> {
  const refused = await trx
    .selectFrom('queuedAction')
    .select(['id', 'status', 'message', 'body'])
    .where('status', 'in', [403, 409])
    .orderBy('position')
    .execute()

  for (const { id, status, message, body } of refused) {
    const { rows, entries } = JSON.parse(body) as PushedAction
    // An offer to a restored server holds teammates' changes too, which are theirs to offer again.
    const own = entries.some(isOfferNote)
      ? entries.filter((entry) => entry.actorId === userId && !isOfferNote(entry))
      : entries.filter(({ importedBy }) => importedBy === null)
    if (own.length === 0) continue
    const lost = {
      status: status as 403 | 409,
      reason: message ?? '',
      entries: JSON.stringify(own),
    }
    const added = rows.filter(({ version }) => version === 1)
    const [fileKey = null, ...moreKeys] = added.flatMap(({ type, record }) =>
      fileKeysOf(type, record),
    )
    await keep(trx, [
      { ...lost, id, fileKey },
      ...moreKeys.map((key) => ({ ...lost, id: `${id}/${key}`, fileKey: key })),
    ])
  }
}

/** Keeps the same of the user's changes that the server took, and a teammate's later overwrote. */
export async function noteOverwritten(
  trx: Database,
  items: readonly FeedItem[],
  userId: string,
): Promise<void> {
  const byAction = new Map<string, [ActivityEntry, ...ActivityEntry[]]>()
  for (const item of items) {
    if (item.type !== 'activityEntry') continue
    const { action, actorId, importedBy, actionId } = item.record
    if (action !== 'overwritten' || actorId !== userId || importedBy !== null) continue
    byAction.set(actionId, [item.record, ...(byAction.get(actionId) ?? [])])
  }
  await keep(
    trx,
    [...byAction].map(([id, entries]) => ({
      id,
      status: 409,
      reason: reasonOf(entries[0]),
      entries: JSON.stringify(entries.reverse()),
      fileKey: entries.find(({ fileKey }) => fileKey)?.fileKey ?? null,
    })),
  )
}
