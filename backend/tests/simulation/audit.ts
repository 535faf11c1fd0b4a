import { isDeepStrictEqual } from 'node:util'
import {
  formatDate,
  recordTypes,
  type ActivityEntry,
  type Change,
  type RecordType,
} from '@deal-workspace/shared'
import { fromRow } from '@/database/rows'
import type { Device } from '../sync/device'
import { editedFields, type Ledger, type Made, type Values } from './ledger'

/** What the rules work out from other records, and so may redo once two devices' changes meet. */
function isDerived(type: RecordType, field: string, record: Values) {
  if (type === 'bid') return field === 'status' && record.status !== 'approved'
  if (type === 'signatureStep') return field === 'position'
  if (type === 'checklistItem') return !record.touched
  if (type !== 'deadline' || record.isFixed) return false
  return ['dueDate', 'anchor', 'offsetDays', 'reminderSetAt'].includes(field)
}

/** The rules make and remove these, with the term or fact that they stand for. */
function isGenerated({ type, before, after }: Change) {
  const { source, repairId, touched, isFixed, status } = (after ?? before) as Values
  if (type === 'deadline') return !!source && (!after || (!isFixed && status === 'open'))
  return type === 'checklistItem' && !!(source ?? repairId) && (!after || !touched)
}

/** The words, amounts and dates in a value that a user typed, as a reader would look for them. */
function typedWords(field: string, value: unknown): string[] {
  if (value === null || field === 'replaced' || field === 'excerpt') return []
  // An accepted offer only repeats the date in Terms.
  if (field === 'proposed') return typedWords('', { ...value!, acceptanceDate: null })
  if (typeof value === 'object')
    return Object.entries(value).flatMap(([name, inner]) => typedWords(name, inner))
  if (typeof value === 'number')
    return /(?<!^credits)Cents$/.test(field) && value > 0
      ? [(value / 100).toLocaleString('en')]
      : []
  if (/^\d{4}-\d\d-\d\d$/.test(String(value))) return [formatDate(String(value))]
  return /^Text \d+$/.test(String(value)) ? [String(value)] : []
}

const valueIn = (record: unknown, field: string) => (record as Values | null)?.[field]

/** Holds the server's final records and trail against all that the ledger saw. */
export class Audit {
  private readonly records: Map<string, Values>
  private readonly entries: ActivityEntry[]
  private readonly actions: Made[]

  constructor(
    private readonly ledger: Ledger,
    server: Device,
  ) {
    this.records = new Map(
      recordTypes.flatMap((type) =>
        server.all(`SELECT * FROM "${type}"`).map((row) => [row.id as string, fromRow(type, row)]),
      ),
    )
    this.entries = server.all('SELECT * FROM activityEntry') as ActivityEntry[]
    this.actions = [...ledger.actions.values()]
  }

  run() {
    for (const made of this.actions) this.checkValuesSurvive(made)
    if (this.ledger.wasRestored) return
    this.checkRecords()
    for (const made of this.actions) this.checkTrail(made)
    this.checkOverwritesAreTold()
  }

  /** Each typed value is present, was replaced by someone who saw it, or is logged. */
  private checkValuesSurvive(made: Made) {
    for (const change of made.changes) {
      const { id, type, after } = change
      for (const field of editedFields(change)) {
        const value = valueIn(after, field)
        if (isDerived(type, field, after!)) continue
        if (isDeepStrictEqual(this.records.get(id)?.[field], value)) continue
        if (isGenerated(change) && !this.records.has(id)) continue
        if (this.wasReplacedKnowingly(id, field, value)) continue
        const logged = this.wordsLoggedFor(id, made)
        // An offer repeats the terms that it leaves as they were.
        const earlier = [valueIn(change.before, field), valueIn(after, 'replaced')]
        const known = earlier.flatMap((one) => typedWords(field, one ?? null)).join() + logged
        for (const word of typedWords(field, value).filter((one) => !known.includes(one)))
          this.ledger.fault(made, `lost ${type} ${id} ${field} "${word}" unseen`)
      }
    }
  }

  private wasReplacedKnowingly(id: string, field: string, value: unknown) {
    return this.actions
      .flatMap(({ changes }) => changes.filter((change) => change.id === id))
      .some(
        ({ before, after }) =>
          isDeepStrictEqual(valueIn(before, field), value) &&
          !isDeepStrictEqual(valueIn(after, field), value),
      )
  }

  /** A change that the role did not allow is kept on its own device, and not in the trail. */
  private wordsLoggedFor(id: string, made: Made) {
    const kept = this.ledger.wasRestored || made.answer?.status === 403 ? this.toldTo(made) : []
    return [
      ...this.entries.filter(({ action }) => action === 'overwritten'),
      ...kept.flatMap(({ entries }) => JSON.parse(entries as string) as ActivityEntry[]),
    ]
      .filter(({ targetId }) => targetId === id)
      .map(({ targetLabel, detail }) => `${targetLabel}\n${detail}`)
      .join('\n')
  }

  private toldTo({ phone }: Made) {
    return phone.device.all('SELECT * FROM lostChange')
  }

  /** The records are those of the accepted actions, each whole, and hold nothing of the others. */
  private checkRecords() {
    const { records: expected, faults } = this.ledger
    for (const change of expected.values()) {
      const { id, type, after } = change
      const stored = this.records.get(id)
      if (!stored !== !after) {
        if (!isGenerated(change) || change.dismissed)
          faults.push(`${type} ${id} is ${stored ? 'back' : 'gone'}`)
        continue
      }
      for (const [field, value] of Object.entries(after ?? {})) {
        if (field === 'version' || isDerived(type, field, after!)) continue
        if (!isDeepStrictEqual(stored![field], value))
          faults.push(`${type} ${id} has the wrong ${field}`)
      }
    }
    for (const made of this.actions) {
      for (const change of made.changes) {
        const isStray = this.records.has(change.id) && !expected.has(change.id)
        if (isStray && !change.before && !isGenerated(change))
          this.ledger.fault(made, 'was half applied')
      }
    }
  }

  private checkTrail(made: Made) {
    const own = this.entries.filter(({ actionId }) => actionId === made.actionId)
    const claimed = own.filter(({ action }) => action !== 'overwritten').map(({ id }) => id)
    const logged = own.filter(({ action }) => action === 'overwritten')
    const isAccepted = made.answer?.status === 200
    if (!made.answer) this.ledger.fault(made, 'was never judged')
    if (!isDeepStrictEqual(claimed, isAccepted ? made.entries.map(({ id }) => id) : []))
      this.ledger.fault(made, isAccepted ? 'is not in the trail' : 'is claimed by the trail')
    if (new Set(logged.map(({ targetId }) => targetId)).size < logged.length)
      this.ledger.fault(made, 'is logged twice')
    const isTold = this.toldTo(made).some(({ id }) => id === made.actionId)
    if (isTold !== (!isAccepted || logged.length > 0))
      this.ledger.fault(made, isTold ? 'stood, but was reported lost' : 'lost without a word')
  }

  private checkOverwritesAreTold() {
    for (const { victim, recordId, field } of this.ledger.overwrites) {
      const change = victim.changes.find(({ id }) => id === recordId)!
      if (isDerived(change.type, field, change.after!) || isGenerated(change)) continue
      const isLogged = this.entries.some(
        ({ action, targetId, actorId }) =>
          action === 'overwritten' &&
          targetId === recordId &&
          actorId === victim.phone.seat.user.id,
      )
      if (!isLogged) this.ledger.fault(victim, `was overwritten in ${field} without a word`)
    }
  }
}
