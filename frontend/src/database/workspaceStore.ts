import {
  runAction,
  type Action,
  type ActionContext,
  type Change,
  type Outcome,
  type RecordSet,
  type Scope,
} from '@deal-workspace/shared'
import { loadSnapshot } from './loadSnapshot'
import type { Database } from './schema'
import { storeChanges } from './storeChanges'

/** A write waits for a returned promise, so only the screens' own refresh should return one. */
export type ChangeListener = (changes: readonly Change[]) => void | Promise<void>

/** One workspace's database. `write` is the only way that its records change. */
export class WorkspaceStore {
  private readonly listeners = new Set<ChangeListener>()

  constructor(
    readonly db: Database,
    private readonly newContext: () => ActionContext,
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
    const outcome = await this.db.transaction().execute(async (trx) => {
      const attempt = await this.run(trx, action, input)
      if (attempt.ok) await storeChanges(trx, attempt)
      return attempt
    })
    if (outcome.ok && outcome.changes.length > 0) {
      await Promise.allSettled(
        [...this.listeners].map(async (listener) => listener(outcome.changes)),
      )
    }
    return outcome
  }

  /** Calls the listener after each commit. Returns the function that stops it. */
  onChange(listener: ChangeListener): () => void {
    this.listeners.add(listener)
    return () => this.listeners.delete(listener)
  }

  private async run<Input, Result>(
    db: Database,
    action: Action<Input, Result>,
    input: Input,
  ): Promise<Outcome<Result>> {
    return runAction(action, await loadSnapshot(db, action.scope(input)), input, this.newContext())
  }
}
