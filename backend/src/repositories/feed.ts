import {
  dependencyOf,
  groupOf,
  type FeedItem,
  type Receipt,
  type RecordItem,
} from '@deal-workspace/shared'
import type { Db } from '../db'

// Keeps each statement under both databases' limits on parameters.
const ROWS_AT_ONCE = 1000

export interface FeedHead {
  head: number
  token: string
}

export interface StoredItem {
  position: number
  body: string
}

async function inChunks<Item, Result>(
  items: Iterable<Item>,
  run: (chunk: Item[]) => Promise<Result[]>,
): Promise<Result[]> {
  const all = [...new Set(items)]
  const results: Result[][] = []
  for (let start = 0; start < all.length; start += ROWS_AT_ONCE)
    results.push(await run(all.slice(start, start + ROWS_AT_ONCE)))
  return results.flat()
}

const parseBodies = <Body>(rows: { body: string }[]): Body[] =>
  rows.map(({ body }) => JSON.parse(body) as Body)

/** Only records go under their bare id, so that a pushed record can never replace anything else. */
export function feedKeyOf({ type, id }: Pick<FeedItem, 'type' | 'id'>): string {
  return type === 'activityEntry' || type === 'member' || type === 'file' ? `${type}/${id}` : id
}

/** One workspace's feed and receipts. */
export class FeedRepository {
  constructor(
    private readonly db: Db,
    readonly workspaceId: string,
  ) {}

  async start(token: string): Promise<void> {
    const row = { workspaceId: this.workspaceId, head: 0, token }
    await this.db.insertInto('feedHead').values(row).execute()
  }

  head(): Promise<FeedHead> {
    return this.db
      .selectFrom('feedHead')
      .select(['head', 'token'])
      .where('workspaceId', '=', this.workspaceId)
      .executeTakeFirstOrThrow()
  }

  /** Reads the head and holds it until the transaction ends. */
  lock(): Promise<FeedHead> {
    return this.db
      .updateTable('feedHead')
      .set((eb) => ({ token: eb.ref('token') }))
      .where('workspaceId', '=', this.workspaceId)
      .returning(['head', 'token'])
      .executeTakeFirstOrThrow()
  }

  async advance(to: FeedHead): Promise<void> {
    const { workspaceId } = this
    await this.db.updateTable('feedHead').set(to).where('workspaceId', '=', workspaceId).execute()
    await this.db
      .insertInto('feedWrite')
      .values({ ...to, workspaceId })
      .execute()
  }

  async hasBeenAt({ head, token }: FeedHead): Promise<boolean> {
    const write = await this.db
      .selectFrom('feedWrite')
      .select('token')
      .where('workspaceId', '=', this.workspaceId)
      .where('head', '=', head)
      .executeTakeFirst()
    return write?.token === token
  }

  after(position: number, limit: number): Promise<StoredItem[]> {
    return this.db
      .selectFrom('feedItem')
      .select(['position', 'body'])
      .where('workspaceId', '=', this.workspaceId)
      .where('position', '>', position)
      .orderBy('position')
      .limit(limit)
      .execute()
  }

  async itemsBy<Item extends FeedItem = RecordItem>(
    column: 'key' | 'groupId',
    values: Iterable<string>,
  ): Promise<Item[]> {
    return parseBodies(await this.select('body', column, values))
  }

  async heldKeys(keys: Iterable<string>): Promise<Set<string>> {
    return new Set((await this.select('key', 'key', keys)).map(({ key }) => key))
  }

  async dealsDependingOn(ids: Iterable<string>): Promise<string[]> {
    return (await this.select('groupId', 'dependsOn', ids)).flatMap(({ groupId }) => groupId ?? [])
  }

  async put(items: readonly { position: number; item: FeedItem }[]): Promise<void> {
    const { workspaceId } = this
    const rows = items.map(({ position, item }) => ({
      workspaceId,
      key: feedKeyOf(item),
      position,
      groupId: 'writtenBy' in item ? groupOf(item, workspaceId) : null,
      dependsOn: ('writtenBy' in item && dependencyOf(item, workspaceId)) || null,
      body: JSON.stringify(item),
    }))
    await inChunks(rows, (chunk) =>
      this.db
        .insertInto('feedItem')
        .values(chunk)
        .onConflict((conflict) =>
          conflict.columns(['workspaceId', 'key']).doUpdateSet(({ ref }) => ({
            position: ref('excluded.position'),
            dependsOn: ref('excluded.dependsOn'),
            body: ref('excluded.body'),
          })),
        )
        .execute(),
    )
  }

  async receipts(actionIds: Iterable<string>): Promise<Receipt[]> {
    const rows = await inChunks(actionIds, (chunk) =>
      this.db
        .selectFrom('receipt')
        .select('body')
        .where('workspaceId', '=', this.workspaceId)
        .where('actionId', 'in', chunk)
        .execute(),
    )
    return parseBodies(rows)
  }

  async addReceipts(receipts: readonly Receipt[]): Promise<void> {
    const rows = receipts.map((receipt) => ({
      workspaceId: this.workspaceId,
      actionId: receipt.id,
      body: JSON.stringify(receipt),
    }))
    await inChunks(rows, (chunk) => this.db.insertInto('receipt').values(chunk).execute())
  }

  private select<Wanted extends 'key' | 'groupId' | 'body'>(
    wanted: Wanted,
    column: 'key' | 'groupId' | 'dependsOn',
    values: Iterable<string>,
  ): Promise<Pick<{ key: string; groupId: string | null; body: string }, Wanted>[]> {
    return inChunks(values, (chunk) =>
      this.db
        .selectFrom('feedItem')
        .select(wanted)
        .where('workspaceId', '=', this.workspaceId)
        .where(column, 'in', chunk)
        .$castTo<{ key: string; groupId: string | null; body: string }>()
        .execute(),
    )
  }
}
