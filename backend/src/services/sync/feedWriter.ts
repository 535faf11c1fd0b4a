import { randomUUID } from 'node:crypto'
import type { ActionContext, Actor, FeedItem } from '@deal-workspace/shared'
import type { Db } from '../../db'
import { FeedRepository, type FeedHead } from '../../repositories/feed'

export function contextFor(actor: Actor): ActionContext {
  return { actor, now: new Date().toISOString(), newId: randomUUID }
}

/** Adds to a workspace's feed, holding its counter until the caller's transaction ends. */
export class FeedWriter {
  private counted: number

  private constructor(
    readonly feed: FeedRepository,
    public state: FeedHead,
  ) {
    this.counted = state.head
  }

  static async lock(trx: Db, workspaceId: string): Promise<FeedWriter> {
    const feed = new FeedRepository(trx, workspaceId)
    return new FeedWriter(feed, await feed.lock())
  }

  readonly nextNumber = (): number => ++this.counted

  async publish(items: readonly FeedItem[]): Promise<void> {
    if (items.length === 0) return
    await this.feed.put(items.map((item) => ({ item, position: this.nextNumber() })))
    this.state = { head: this.counted, token: randomUUID() }
    await this.feed.advance(this.state)
  }
}
