import type { FeedHead, FeedRepository } from '../../repositories/feed'

/**
 * How far a device has pulled, and the latest state of the feed that it has been told of. A restored
 * server counts the same numbers again, so only the state's random token shows the difference.
 */
export interface Cursor extends FeedHead {
  position: number
}

export function writeCursor({ position, head, token }: Cursor): string {
  return `${position}.${head}.${token}`
}

/** Null for a cursor that this feed never gave. */
export async function readCursor(
  since: string | undefined,
  feed: FeedRepository,
  now: FeedHead,
): Promise<Cursor | null> {
  if (!since) return { ...now, position: 0 }
  const [, position, head, token] = /^(\d{1,15})\.(\d{1,15})\.([\w-]+)$/.exec(since) ?? []
  if (!token) return null
  const cursor = { position: Number(position), head: Number(head), token }
  return token === now.token || (await feed.hasBeenAt(cursor)) ? cursor : null
}
