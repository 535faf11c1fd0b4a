import { Refusal, refusalOf, refuse } from '../actions/refusal'
import type { ActionContext, Tombstone } from '../actions/types'
import { fileKeysOf, type ActivityEntry, type AnyRecord } from '../records'
import { authorise } from './authorise'
import { standingOf } from './conflicts'
import { editsAfter, lossesTo } from './fieldEdits'
import { checkProperties, mergesOf, settleMerged, summed, type Merge } from './mergedDeals'
import { overwrittenEntries, type Loss } from './overwritten'
import {
  NO_ACTION,
  type EntryItem,
  type PushedAction,
  type Receipt,
  type RecordItem,
  type Verdict,
} from './protocol'
import type { ReadAction } from './readAction'
import { outsideLinkOf, type Held } from './serverCopy'

const TEAMMATE_WON = 'A teammate changed the same record.'
const FOLLOWED_A_REFUSAL = 'It followed from a change that was not kept.'
const RECOUNTED = 'Brought into line with a teammate’s change'
/** Keeps one row from using up a record's versions, after which nobody could edit it. */
const LONGEST_LEAP = 1_000_000

type Ruling = Verdict & Pick<Receipt, 'agreedWith'>

/** Judges a push's actions in order, each whole, and collects what the server must store. */
export class PushJudge {
  readonly records = new Map<string, RecordItem>()
  readonly entries: EntryItem[] = []
  readonly receipts: Receipt[] = []
  private readonly postponed = new Map<string, Merge>()

  constructor(
    private readonly held: Held,
    private readonly context: ActionContext,
    private readonly nextNumber: () => number,
    /** Leaves the rules of plainly edited deals to `finish`. */
    private readonly postpones: boolean,
  ) {}

  /** The files that the stored records and entries name. */
  get fileKeys(): string[] {
    return [
      ...[...this.records.values()].flatMap(({ type, record }) => fileKeysOf(type, record)),
      ...this.entries.flatMap(({ record }) => record.fileKey ?? []),
    ]
  }

  /** An action that has a receipt gets the same answer again, and changes nothing. */
  judge({ id, content: action }: ReadAction): Verdict {
    const earlier = this.held.receipts.get(id)
    if (earlier) return earlier
    const { actor } = this.context
    const verdict: Ruling =
      action instanceof Refusal
        ? { status: 409, message: action.message }
        : this.decide(this.rebased(action))
    const receipt = { ...verdict, id, actorId: actor.id, actorName: actor.name }
    this.held.receipts.set(id, receipt)
    this.receipts.push(receipt)
    return verdict
  }

  /** False where something failed with rules postponed, so that it is not known which action to blame. */
  finish(): boolean {
    if (this.postponed.size === 0) return true
    if (this.receipts.some(({ status }) => status === 409)) return false
    const recounted = refusalOf(() =>
      [...this.postponed.values()].flatMap((merge) => this.regenerate(merge)),
    )
    if (recounted instanceof Refusal) return false
    this.keep(recounted)
    return true
  }

  /** A row that was built on one that agreed is built on the server's copy. */
  private rebased(action: PushedAction): PushedAction {
    const rows = action.rows.map((row) => {
      const base = this.held.receipts.get(row.base)?.agreedWith?.[row.id]
      return base ? { ...row, base } : row
    })
    return { ...action, rows }
  }

  private decide(action: PushedAction): Ruling {
    const { copy, receipts, entryIds } = this.held
    const followsRefusal = action.rows.some(({ base }) => (receipts.get(base)?.status ?? 200) > 200)
    const losers = new Set(
      action.rows.filter((row) => standingOf(row, copy.item(row.id)) === 'loses'),
    )

    const forbidden = refusalOf(() =>
      authorise(
        action,
        (row) => followsRefusal || losers.has(row),
        copy,
        this.context.actor,
        entryIds,
      ),
    )
    if (forbidden) return { status: 403, message: forbidden.message }

    const agreedWith = refusalOf(() => {
      if (followsRefusal) refuse(FOLLOWED_A_REFUSAL)
      if (losers.size > 0) refuse(TEAMMATE_WON)
      return this.apply(action)
    })
    if (!(agreedWith instanceof Refusal)) return { status: 200, message: null, agreedWith }
    const { message } = agreedWith
    copy.rollBack()
    this.logRefusal(action, message)
    return { status: 409, message }
  }

  private apply(action: PushedAction): Receipt['agreedWith'] {
    const { copy, receipts } = this.held
    const { rows } = action
    const merges = mergesOf(action, copy)
    const propertyIds = rows.flatMap(({ type, id }) => {
      const current = type === 'transaction' && copy.item(id)
      return type === 'property' ? id : (current && outsideLinkOf(current)) || []
    })

    const losses: Loss[] = []
    let agreedWith: Receipt['agreedWith']
    for (const row of rows) {
      const current = copy.item(row.id)
      const standing = standingOf(row, current)
      if (current && standing === 'wins') losses.push(...lossesTo(row, current, receipts))
      if (current && standing === 'agrees') {
        // It is sent out again, since the device takes back all that it queued.
        copy.put(current)
        ;(agreedWith ??= {})[row.id] = current.writtenBy
      } else this.put(row, row.record, action.id)
    }

    checkProperties(propertyIds, copy)
    const recounted = merges.flatMap((merge) => {
      const sum = this.postpones && summed(this.postponed.get(merge.transactionId), merge)
      if (sum) this.postponed.set(merge.transactionId, sum)
      return sum ? [] : this.regenerate(merge)
    })
    this.keep([
      ...action.entries.map((entry) => this.signed(entry)),
      ...recounted,
      ...overwrittenEntries(losses, TEAMMATE_WON, action, this.held, this.context),
    ])
    return agreedWith
  }

  private keep(entries: readonly ActivityEntry[]): void {
    for (const item of this.held.copy.commit()) this.records.set(item.id, item)
    this.addEntries(entries)
  }

  /** What the rules regenerate keeps its last writer, so that it conflicts with nobody's edit. */
  private regenerate(merge: Merge): ActivityEntry[] {
    const { copy } = this.held
    const { changes, entries } = settleMerged(merge, copy, this.context)
    for (const change of changes)
      this.put(change, change.after, copy.item(change.id)?.writtenBy ?? NO_ACTION)
    return entries.map((entry) => ({ ...entry, detail: `${entry.detail}\n${RECOUNTED}`.trim() }))
  }

  private put(row: Tombstone, record: AnyRecord | null, writtenBy: string): void {
    const { type, id, transactionId, dismissed } = row
    const current = this.held.copy.item(id)
    const least = (current?.version ?? 0) + 1
    const version = Math.min(Math.max(row.version, least), least + LONGEST_LEAP)
    const isNew = !current || (record !== null && current.record === null)
    const item: RecordItem = {
      type,
      id,
      transactionId,
      version,
      dismissed,
      writtenBy,
      born: isNew ? this.nextNumber() : current.born,
      record: record && { ...record, version },
    }
    const isByTheRules = current?.writtenBy === writtenBy
    item.edits = isByTheRules ? current.edits : current && editsAfter(current, item)
    this.held.copy.put(item)
  }

  private logRefusal(action: PushedAction, reason: string): void {
    const { copy } = this.held
    const { actor } = this.context
    const lostBy = { id: action.id, actorId: actor.id, actorName: actor.name }
    const losses = action.rows.map((row) => ({
      ...row,
      loser: row.record,
      winner: copy.item(row.id)?.record ?? null,
      lostBy,
    }))
    this.addEntries(overwrittenEntries(losses, reason, action, this.held, this.context))
  }

  /** The name on an entry is the account's, whatever the device called it. */
  private signed(entry: ActivityEntry): ActivityEntry {
    const { name } = this.context.actor
    return entry.importedBy === null
      ? { ...entry, actorName: name }
      : { ...entry, importedBy: name }
  }

  private addEntries(entries: readonly ActivityEntry[]): void {
    for (const record of entries) {
      if (this.held.entryIds.has(record.id)) continue
      this.held.entryIds.add(record.id)
      this.entries.push({ type: 'activityEntry', id: record.id, born: this.nextNumber(), record })
    }
  }
}
