import {
  PushJudge,
  readAction,
  type ActionAnswer,
  type Actor,
  type FileItem,
  type PushRequest,
  type PushResponse,
  type ReadAction,
} from '@deal-workspace/shared'
import type { Db } from '../../db'
import { feedKeyOf, type FeedRepository } from '../../repositories/feed'
import { readCursor, writeCursor } from './cursor'
import { contextFor, FeedWriter } from './feedWriter'
import { loadHeld } from './loadHeld'

async function filesNewlyAwaited(feed: FeedRepository, keys: string[]): Promise<FileItem[]> {
  const files = [...new Set(keys)].map((id): FileItem => ({ type: 'file', id, isAwaited: true }))
  const known = await feed.heldKeys(files.map(feedKeyOf))
  return files.filter((file) => !known.has(feedKeyOf(file)))
}

/** Most pushes are sound, so each deal's rules first run once for all of its edits. */
async function judgeAll(
  writer: FeedWriter,
  actor: Actor,
  pushed: readonly ReadAction[],
  postpones: boolean,
): Promise<{ judge: PushJudge; answers: ActionAnswer[] }> {
  const held = await loadHeld(writer.feed, pushed)
  const judge = new PushJudge(held, contextFor(actor), writer.nextNumber, postpones)
  const verdicts = pushed.map((action) => ({ action, verdict: judge.judge(action) }))
  if (!judge.finish()) return judgeAll(writer, actor, pushed, false)

  const answers = verdicts.map(({ action, verdict: { status, message } }): ActionAnswer => {
    const refusedIds = status === 200 ? [] : action.recordIds
    const current = refusedIds.flatMap((id) => held.copy.item(id) ?? [])
    return { id: action.id, status, message, current }
  })
  return { judge, answers }
}

/** Judges and stores a device's actions in one transaction, which commits before any is answered. */
export function push(db: Db, actor: Actor, request: PushRequest): Promise<PushResponse> {
  const { workspaceId } = request
  const pushed = request.actions.map((raw) => readAction(raw, workspaceId))

  return db.transaction().execute(async (trx) => {
    const writer = await FeedWriter.lock(trx, workspaceId)
    const { feed } = writer
    const cursor = await readCursor(request.since, feed, writer.state)
    if (!cursor) return { isRestored: true }

    const { judge, answers } = await judgeAll(writer, actor, pushed, pushed.length > 1)
    await feed.addReceipts(judge.receipts)
    await writer.publish([
      ...judge.records.values(),
      ...judge.entries,
      ...(await filesNewlyAwaited(feed, judge.fileKeys)),
    ])
    return { cursor: writeCursor({ ...cursor, ...writer.state }), answers }
  })
}
