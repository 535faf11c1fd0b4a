import {
  dealFrom,
  dealRecordTypes,
  dependentsOf,
  fieldOf,
  linkedIds,
  linkFields,
  recordKinds,
  transactionIdOf,
  wordingFrom,
  type ActivityEntry,
  type AnyRecord,
  type Deal,
  type Dependent,
  type RecordOf,
  type RecordType,
  type Wording,
  type Workspace,
} from '../records'
import { listInWords, wallClockAt, type DateString } from '../values'
import { RecordIndex } from './recordIndex'
import { refuse } from './refusal'
import type { ActionContext, Change, Snapshot, Tombstone } from './types'

export type NewRecord<Type extends RecordType> = Omit<RecordOf<Type>, 'id' | 'version'> & {
  id?: string
}
export type Patch<Type extends RecordType> = Partial<
  Omit<RecordOf<Type>, 'id' | 'version' | 'transactionId'>
>

export function isSameValue(left: unknown, right: unknown): boolean {
  return left === right || JSON.stringify(left) === JSON.stringify(right)
}

/**
 * An action's private copy of its records. It checks each record against its schema and links,
 * follows deletions through those links, and keeps the list of what changed.
 */
export class Draft {
  private readonly index: RecordIndex
  private readonly tombstones: Map<string, Tombstone>
  private readonly changed = new Map<string, Change>()
  private readonly removed = new Map<string, AnyRecord>()
  readonly notes = new Map<string, string>()
  readonly adoptedEntries: ActivityEntry[] = []
  readonly quietIds = new Set<string>()

  constructor(
    snapshot: Snapshot,
    readonly context: ActionContext,
  ) {
    this.index = new RecordIndex(snapshot.records)
    this.tombstones = new Map(snapshot.tombstones.map((tombstone) => [tombstone.id, tombstone]))
  }

  get workspace(): Workspace {
    return this.all('workspace')[0] ?? refuse('This workspace is not set up yet.')
  }

  get today(): DateString {
    return wallClockAt(this.context.now, this.workspace.timeZone).date
  }

  /** Names records, those that this action deleted included. */
  get wording(): Wording {
    return wordingFrom(
      this.workspace,
      <Type extends RecordType>(type: Type, id: string) =>
        this.find(type, id) ?? (this.removed.get(id) as RecordOf<Type> | undefined),
    )
  }

  get changes(): Change[] {
    return [...this.changed.values()]
  }

  find<Type extends RecordType>(type: Type, id: string): RecordOf<Type> | undefined {
    return this.index.find(type, id)
  }

  get<Type extends RecordType>(type: Type, id: string): RecordOf<Type> {
    return this.find(type, id) ?? refuse(`That ${recordKinds[type].noun} no longer exists.`)
  }

  all<Type extends RecordType>(type: Type): RecordOf<Type>[] {
    return this.index.all(type)
  }

  /** The deal as it stands now. Call it again after changing something that you need to read. */
  deal(transactionId: string): Deal {
    return dealFrom(this.index.recordsOf(transactionId)) ?? refuse('That deal no longer exists.')
  }

  isDismissed(id: string): boolean {
    const latest = this.changed.get(id) ?? this.tombstones.get(id)
    return latest?.dismissed ?? false
  }

  create<Type extends RecordType>(type: Type, values: NewRecord<Type>): RecordOf<Type> {
    const id = values.id ?? this.context.newId()
    if (this.find(type, id)) refuse(`That ${recordKinds[type].noun} is already there.`)
    return this.put(type, { ...values, id })
  }

  update<Type extends RecordType>(type: Type, id: string, patch: Patch<Type>): RecordOf<Type> {
    const current = this.get(type, id)
    const edits = Object.entries(patch).filter(
      ([field, value]) => value !== undefined && !isSameValue(value, fieldOf(current, field)),
    )
    return edits.length === 0
      ? current
      : this.put(type, { ...current, ...Object.fromEntries(edits), id })
  }

  /** `dismissed` marks a generated record that the user deleted, so that it stays away. */
  remove(type: RecordType, id: string, { dismissed = false } = {}): void {
    const record = this.get(type, id)
    const transactionId = transactionIdOf(type, record)
    const neighbours = this.index.recordsOf(transactionId)
    this.drop(type, record, dismissed)

    if (type === 'transaction') {
      for (const childType of dealRecordTypes) {
        for (const child of neighbours[childType]) this.drop(childType, child, false)
      }
      return
    }
    const dependents = dependentsOf(neighbours, type, id)
    this.refuseIfNeeded(type, id, dependents)
    for (const dependent of dependents) this.release(dependent, id)
  }

  /** Adds a line to the record's Activity entry, such as where a value came from. */
  note(recordId: string, text: string): void {
    this.notes.set(recordId, text)
  }

  /** Brings in the trail of copied records, marked as imported by the actor. */
  adopt(entries: readonly ActivityEntry[]): void {
    const importedBy = this.context.actor.name
    for (const entry of entries) this.adoptedEntries.push({ ...entry, importedBy })
  }

  /** Spares a copied record an entry of its own, since its adopted trail tells how it came to be. */
  quiet(recordId: string): void {
    this.quietIds.add(recordId)
  }

  /** Keeps away a generated record that the user deleted from the deal before it was copied. */
  dismiss({ type, id, transactionId }: Tombstone): void {
    const { before, version } = this.baseOf(type, id)
    this.changed.set(id, { id, type, transactionId, before, after: null, version, dismissed: true })
    this.quiet(id)
  }

  private refuseIfNeeded(type: RecordType, id: string, dependents: Dependent[]): void {
    const { nameOf } = this.wording
    const holders = dependents
      .filter(({ link }) => link.onDelete === 'refuse')
      .map(
        ({ link, record }) =>
          `the ${recordKinds[link.from].noun} "${nameOf(link.from, record.id)}"`,
      )
    if (holders.length > 0) {
      refuse(
        `"${nameOf(type, id)}" cannot be deleted, because it is used by ${listInWords(holders)}.`,
      )
    }
  }

  private release({ link, record }: Dependent, deletedId: string): void {
    if (!this.find(link.from, record.id)) return
    if (link.onDelete === 'remove') return this.remove(link.from, record.id)
    const value = fieldOf(record, link.field)
    this.update(link.from, record.id, {
      ...Object.fromEntries((link.clearsToo ?? []).map((field) => [field, null])),
      [link.field]: Array.isArray(value) ? value.filter((id) => id !== deletedId) : null,
    })
  }

  private put<Type extends RecordType>(type: Type, values: { id: string }): RecordOf<Type> {
    const { before, version } = this.baseOf(type, values.id)
    const parsed = recordKinds[type].schema.safeParse({ ...values, version })
    const [issue] = parsed.error?.issues ?? []
    if (issue) refuse(issue.message, issue.path.join('.'))
    const record = parsed.data as RecordOf<Type>

    for (const { from, field, to } of linkFields) {
      if (from === type) for (const id of linkedIds(record, field)) this.get(to, id)
    }
    const isAsItWas =
      before !== null && isSameValue({ ...before, ...record }, { ...before, version })
    this.index.put(type, isAsItWas ? before : record)
    if (isAsItWas) this.changed.delete(record.id)
    else this.track(type, record, { before, after: record, version, dismissed: false })
    return record
  }

  private drop(type: RecordType, record: AnyRecord, dismissed: boolean): void {
    const { before, version } = this.baseOf(type, record.id)
    this.index.drop(type, record)
    this.removed.set(record.id, record)
    if (before) this.track(type, record, { before, after: null, version, dismissed })
    else this.changed.delete(record.id)
  }

  /** A record's version rises once per action, and carries on from its tombstone. */
  private baseOf(type: RecordType, id: string): Pick<Change, 'before' | 'version'> {
    const change = this.changed.get(id)
    if (change) return change
    const before = this.find(type, id) ?? null
    return { before, version: ((before ?? this.tombstones.get(id))?.version ?? 0) + 1 }
  }

  private track(
    type: RecordType,
    record: AnyRecord,
    change: Omit<Change, 'id' | 'type' | 'transactionId'>,
  ): void {
    this.changed.set(record.id, {
      ...change,
      id: record.id,
      type,
      transactionId: transactionIdOf(type, record),
    })
  }
}
