import { randomUUID } from 'node:crypto'
import {
  createSharedWorkspace,
  memberEntry,
  recordSetOf,
  runAction,
  type ActivityEntry,
  type Actor,
  type EntryItem,
  type FileItem,
  type MemberItem,
  type NewSharedWorkspace,
  type Teammate,
  type Workspace,
} from '@deal-workspace/shared'
import type { Db } from '../../db'
import { feedKeyOf, FeedRepository } from '../../repositories/feed'
import { contextFor, FeedWriter } from './feedWriter'

const entryItem = (record: ActivityEntry, { nextNumber }: FeedWriter): EntryItem => ({
  type: 'activityEntry',
  id: record.id,
  born: nextNumber(),
  record,
})

/** Makes other writers of the workspace wait until the transaction ends. */
export async function lockFeed(trx: Db, workspaceId: string): Promise<void> {
  await FeedWriter.lock(trx, workspaceId)
}

/** Begins a new workspace's feed with its own record. It throws a `Refusal` for bad values. */
export async function startFeed(trx: Db, actor: Actor, input: NewSharedWorkspace): Promise<void> {
  const nothing = { records: recordSetOf(() => []), tombstones: [] }
  const outcome = runAction(createSharedWorkspace, nothing, input, contextFor(actor))
  if (!outcome.ok) throw outcome.refusal

  await new FeedRepository(trx, input.id).start(randomUUID())
  const writer = await FeedWriter.lock(trx, input.id)
  const { actionId } = outcome
  await writer.publish([
    ...outcome.changes.map(({ before, after, ...change }) => ({
      ...change,
      record: after,
      writtenBy: actionId,
      born: writer.nextNumber(),
    })),
    ...outcome.entries.map((entry) => entryItem(entry, writer)),
  ])
  await writer.feed.addReceipts([
    { id: actionId, status: 200, message: null, actorId: actor.id, actorName: actor.name },
  ])
}

/** Tells every device of a join, a change of role or a removal, and adds it to the trail. */
export async function publishMember(
  trx: Db,
  workspaceId: string,
  actor: Actor,
  { id, name, email, role, status }: Teammate,
): Promise<void> {
  const item: MemberItem = { type: 'member', id, record: { id, name, email, role, status } }
  const writer = await FeedWriter.lock(trx, workspaceId)
  const [before] = await writer.feed.itemsBy<MemberItem>('key', [feedKeyOf(item)])
  const isSameStanding = before?.record.role === role && before.record.status === status
  const entries = isSameStanding
    ? []
    : [memberEntry(before?.record, item.record, contextFor(actor))]
  await writer.publish([item, ...entries.map((entry) => entryItem(entry, writer))])
}

/** Tells every device whether the server has a file. One that holds an awaited file uploads it. */
export async function markFile(
  trx: Db,
  workspaceId: string,
  key: string,
  { isAwaited }: { isAwaited: boolean },
): Promise<void> {
  const item: FileItem = { type: 'file', id: key, isAwaited }
  const writer = await FeedWriter.lock(trx, workspaceId)
  const [before] = await writer.feed.itemsBy<FileItem>('key', [feedKeyOf(item)])
  // Asking for a file that nothing has named must not add it to the feed.
  if ((before?.isAwaited ?? true) !== isAwaited) await writer.publish([item])
}

export async function workspaceRecord(db: Db, workspaceId: string): Promise<Workspace | undefined> {
  const [item] = await new FeedRepository(db, workspaceId).itemsBy('key', [workspaceId])
  return item?.record as Workspace | undefined
}

export async function isFileAwaited(db: Db, workspaceId: string, key: string): Promise<boolean> {
  const feed = new FeedRepository(db, workspaceId)
  const [file] = await feed.itemsBy<FileItem>('key', [feedKeyOf({ type: 'file', id: key })])
  return file?.isAwaited ?? false
}
