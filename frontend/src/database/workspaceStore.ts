import {
  Refusal,
  runAction,
  type Action,
  type ActionContext,
  type Outcome,
  type RecordSet,
  type Scope,
} from '@deal-workspace/shared'
import { loadSnapshot } from './loadSnapshot'
import type { Database } from './schema'
import { storeChanges } from './storeChanges'
import { enqueue } from './sync/enqueue'
import { syncTouch, touchOf, type Touch } from './touches'

/** A write waits for a returned promise, so only the screens' own refresh should return one. */
export type ChangeListener = (touches: readonly Touch[]) => void | Promise<void>

/** One workspace's database. Its records change through `write`, or by sync with the server. */
export class WorkspaceStore {
  private readonly listeners = new Set<ChangeListener>()

  constructor(
    readonly db: Database,
    readonly newContext: () => ActionContext,
    /** A shared workspace queues each action for the server. */
    readonly isShared = false,
  ) {}

  async read(scope: Scope): Promise<RecordSet> {
    return (await loadSnapshot(this.db, scope)).records
  }

  /** What `write` would do, without storing it. */
  preview<Input, Result>(action: Action<Input, Result>, input: Input): Promise<Outcome<Result>> {
    return this.run(this.db, action, input)
  }

  /** Reads, checks the role, runs the action and stores it with its trail, in one transaction. */
  async write<Input, Result>(
    action: Action<Input, Result>,
    input: Input,
  ): Promise<Outcome<Result>> {
    try {
      const outcome = await this.db.transaction().execute(async (trx) => {
        const attempt = await this.run(trx, action, input)
        if (!attempt.ok || attempt.changes.length === 0) return attempt
        if (this.isShared) await enqueue(trx, attempt)
        await storeChanges(trx, attempt)
        return attempt
      })
      if (outcome.ok && outcome.changes.length > 0) {
        await this.announce([
          ...outcome.changes.map(touchOf),
          ...(this.isShared ? [syncTouch] : []),
        ])
      }
      return outcome
    } catch (error) {
      if (error instanceof Refusal) return { ok: false, refusal: error }
      throw error
    }
  }

  /** Calls the listener after each commit. Returns the function that stops it. */
  onChange(listener: ChangeListener): () => void {
    this.listeners.add(listener)
    return () => this.listeners.delete(listener)
  }

  /** Tells the listeners of a commit. */
  async announce(touches: readonly Touch[]): Promise<void> {
    await Promise.allSettled([...this.listeners].map(async (listener) => listener(touches)))
  }

  private async run<Input, Result>(
    db: Database,
    action: Action<Input, Result>,
    input: Input,
  ): Promise<Outcome<Result>> {
    return runAction(action, await loadSnapshot(db, action.scope(input)), input, this.newContext())
  }
}
