import type { ActivityEntry, AnyRecord, Deal, RecordSet, RecordType } from '../records'
import type { Actor } from '../roles'
import type { Instant } from '../values'
import type { Draft } from './draft'
import type { Refusal } from './refusal'

export interface ActionContext {
  actor: Actor
  now: Instant
  newId(): string
}

/** The records that an action needs. The workspace and its holidays always come too. */
export interface Scope {
  transactionIds?: readonly string[]
  /** This property and each of its transactions. */
  propertyId?: string
  /** This person and, for each kind of link, up to `limit` of the transactions that name them. */
  linkedPerson?: { id: string; limit: number }
  /** Each transaction with an open deadline that is counted from another date. */
  countedDeadlines?: true
  /** People whom the input names and the deal may not yet. */
  personIds?: readonly (string | null | undefined)[]
}

/** What is left of a deleted record. */
export interface Tombstone {
  id: string
  type: RecordType
  transactionId: string | null
  version: number
  /** The user deleted it, so it is not generated again. */
  dismissed: boolean
}

export interface Snapshot {
  records: RecordSet
  tombstones: readonly Tombstone[]
}

export interface Change extends Tombstone {
  before: AnyRecord | null
  after: AnyRecord | null
}

export interface Action<Input, Result = void> {
  scope(input: Input): Scope
  apply(draft: Draft, input: Input): Result
}

export interface Applied<Result> {
  ok: true
  result: Result
  actionId: string
  changes: readonly Change[]
  entries: readonly ActivityEntry[]
}

export type Outcome<Result> = Applied<Result> | { ok: false; refusal: Refusal }

/** What a topic keeps true of every deal, whichever action ran. */
export interface DealRules {
  /** Brings generated records into line with the rest of the deal. */
  regenerate?(draft: Draft, deal: Deal): void
  /** Refuses a deal that breaks one of the topic's invariants. */
  check?(deal: Deal): void
}
