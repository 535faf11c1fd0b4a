import {
  Draft,
  runAction,
  type Action,
  type ActionContext,
  type Outcome,
  type Snapshot,
  type Tombstone,
} from '../actions'
import { addProperty, type PropertyInput } from '../deals'
import { addPerson, type PersonInput } from '../people'
import {
  recordSetOf,
  type ActivityEntry,
  type AnyRecord,
  type Deal,
  type RecordType,
} from '../records'
import type { Actor } from '../roles'
import { derivedId, type Instant } from '../values'
import { createLocalWorkspace, createSharedWorkspace } from '../workspaces'

const SEED_ID = '6f1c2d3e-4a5b-4c6d-8e7f-9a0b1c2d3e4f'

export const plainProperty: PropertyInput = {
  address: '12 Alder Lane',
  city: 'Austin',
  region: 'TX',
  postal: '78757',
  type: 'single',
  listPriceCents: null,
  side: 'buyer',
  clientId: null,
}

/** Runs actions over records in memory, for tests of the rules. */
export class MemoryWorkspace {
  now: Instant = '2025-03-03T18:00:00.000Z'
  actor: Actor = { id: SEED_ID, name: 'Alex Agent', role: 'owner' }
  readonly entries: ActivityEntry[] = []
  private readonly rows = new Map<string, { type: RecordType; record: AnyRecord }>()
  private readonly tombstones = new Map<string, Tombstone>()
  private idsMade = 0

  /** With a `sharedId` it is a shared workspace, whose records' ids differ from a local one's. */
  constructor(
    region = 'US',
    timeZone = 'America/Chicago',
    private readonly sharedId?: string,
  ) {
    const locale = { region, timeZone }
    if (sharedId) {
      this.run(createSharedWorkspace, { ...locale, id: sharedId, name: 'Team', brokerage: null })
    } else this.run(createLocalWorkspace, locale)
  }

  get snapshot(): Snapshot {
    const rows = [...this.rows.values()]
    return {
      records: recordSetOf((type) =>
        rows.filter((row) => row.type === type).map((row) => row.record),
      ),
      tombstones: [...this.tombstones.values()],
    }
  }

  get context(): ActionContext {
    return {
      actor: this.actor,
      now: this.now,
      newId: () => derivedId(this.sharedId ?? SEED_ID, String(this.idsMade++)),
    }
  }

  attempt<Input, Result>(action: Action<Input, Result>, input: Input): Outcome<Result> {
    const outcome = runAction(action, this.snapshot, input, this.context)
    if (!outcome.ok) return outcome
    for (const change of outcome.changes) {
      this.tombstones.delete(change.id)
      if (change.after) {
        this.rows.set(change.id, { type: change.type, record: change.after })
      } else {
        this.rows.delete(change.id)
        this.tombstones.set(change.id, change)
      }
    }
    this.entries.push(...outcome.entries)
    return outcome
  }

  /** Throws the refusal, where there is one. */
  run<Input, Result>(action: Action<Input, Result>, input: Input): Result {
    const outcome = this.attempt(action, input)
    if (!outcome.ok) throw outcome.refusal
    return outcome.result
  }

  deal(transactionId: string): Deal {
    return new Draft(this.snapshot, this.context).deal(transactionId)
  }

  addDeal(property: Partial<PropertyInput> = {}): string {
    return this.run(addProperty, { ...plainProperty, ...property })
  }

  addPerson(name: string, details: Partial<PersonInput> = {}): string {
    return this.run(addPerson, {
      name,
      role: 'other',
      company: null,
      email: null,
      phone: null,
      ...details,
    }).id
  }
}
