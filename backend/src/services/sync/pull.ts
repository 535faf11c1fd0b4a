import type { PullRequest, PullResponse } from '@deal-workspace/shared'
import type { Db } from '../../db'
import { FeedRepository } from '../../repositories/feed'
import { readCursor, writeCursor } from './cursor'

/** A page of the feed as a `PullResponse` in JSON. Items are stored as JSON, so none is parsed. */
export async function pull(
  db: Db,
  { workspaceId, since, limit }: PullRequest & { limit: number },
): Promise<string> {
  const feed = new FeedRepository(db, workspaceId)
  const before = await feed.head()
  const cursor = await readCursor(since, feed, before)
  if (!cursor) return JSON.stringify({ isRestored: true } satisfies PullResponse)

  const found = cursor.position < before.head ? await feed.after(cursor.position, limit + 1) : []
  const page = found.slice(0, limit)
  // Read again, since the page may hold a write that came after the first reading.
  const head = page.length > 0 ? await feed.head() : before
  const next = writeCursor({ ...head, position: page.at(-1)?.position ?? cursor.position })
  const items = page.map(({ body }) => body).join()
  return `{"cursor":${JSON.stringify(next)},"hasMore":${found.length > limit},"items":[${items}]}`
}
