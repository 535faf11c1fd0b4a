import {
  MAX_PULL_ITEMS,
  SYNC_PROTOCOL,
  type PullResponse,
  type Restored,
  type SyncTransport,
} from '@deal-workspace/shared'
import type { Database } from '@/database/schema'
import { dropPages, keepPage } from '@/database/sync/incoming'
import { offerMissing } from '@/database/sync/offerMissing'
import { nextBatch, recordAnswers } from '@/database/sync/queue'
import { settle } from '@/database/sync/settle'
import { readSyncState, updateSyncState, type SyncState } from '@/database/sync/state'
import { syncTouch, type Touch } from '@/database/touches'
import type { WorkspaceStore } from '@/database/workspaceStore'

type Page = Exclude<PullResponse, Restored>

const MOST_HALVINGS = 6

const minuteOf = (instant: string | null): string | undefined => instant?.slice(0, 16)

async function startComparing(db: Database, { phase }: SyncState): Promise<void> {
  await db.transaction().execute(async (trx) => {
    await dropPages(trx, phase)
    await updateSyncState(trx, { cursor: null, phase: 'comparing' })
  })
}

/**
 * Commits a page with its cursor. Records change only once the pull is whole and no edit is unsent,
 * so the screens never show half an action, and a pull never overwrites an edit. Returns what
 * changed, or null while there is more to do.
 */
function takePage(
  store: WorkspaceStore,
  { items, cursor, hasMore }: Page,
): Promise<Touch[] | null> {
  const context = store.newContext()
  return store.db.transaction().execute(async (trx) => {
    const state = await readSyncState(trx)
    if (hasMore || state.phase === 'comparing' || state.unanswered > 0) {
      await keepPage(trx, items, state.phase)
      await updateSyncState(trx, { cursor })
      if (!hasMore && state.phase === 'comparing') await offerMissing(trx, context)
      return null
    }
    const hasNews = items.length > 0 || state.isUnsettled || state.phase !== 'following'
    const touches = hasNews ? await settle(trx, items, state, context.actor.id) : [syncTouch]
    await updateSyncState(trx, { cursor, syncedAt: context.now })
    return touches
  })
}

/** An idle sync writes to the disk at most once a minute. */
function isIdle(state: SyncState, page: Page, now: string): boolean {
  return (
    page.cursor === state.cursor && !state.isUnsettled && minuteOf(state.syncedAt) === minuteOf(now)
  )
}

/**
 * Pushes the queue and pulls until the device matches the server. It can be cut off anywhere and
 * run again, but never twice at once for one store. It throws whatever the transport throws.
 * Each of `setbacks`, the failures in a row so far, halves the size of a message, and each success
 * doubles it again, so that a slow connection still gets through within the timeout.
 */
export async function syncOnce(
  store: WorkspaceStore,
  transport: SyncTransport,
  workspaceId: string,
  setbacks = 0,
): Promise<void> {
  const { db } = store
  for (let halvings = Math.min(setbacks, MOST_HALVINGS); ; halvings--) {
    const share = 2 ** -Math.max(0, halvings)
    const state = await readSyncState(db)
    const request = {
      workspaceId,
      protocol: SYNC_PROTOCOL,
      since: state.cursor ?? undefined,
    }
    const response =
      state.unanswered > 0 && state.phase !== 'comparing'
        ? await transport.push({ ...request, actions: await nextBatch(db, share) })
        : await transport.pull({ ...request, limit: Math.ceil(MAX_PULL_ITEMS * share) })

    if ('isRestored' in response) {
      await startComparing(db, state)
      await store.announce([syncTouch])
    } else if ('answers' in response) {
      await recordAnswers(db, response.answers, response.cursor)
    } else {
      if (isIdle(state, response, store.newContext().now)) return
      const touches = await takePage(store, response)
      if (touches) return store.announce(touches)
    }
  }
}
