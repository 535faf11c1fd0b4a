import {
  dealRecordTypes,
  recordSetOf,
  recordTypes,
  transactionIdOf,
  type AnyRecord,
  type RecordOf,
  type RecordSet,
  type RecordType,
} from '../records'

type Shelf = Map<string, AnyRecord>
type Shelves = Partial<Record<RecordType, Shelf>>

const perDealTypes = new Set<RecordType>(['transaction', ...dealRecordTypes])

const listOf = (shelf: Shelf | undefined): AnyRecord[] => (shelf ? Array.from(shelf.values()) : [])

/** Records by id and by transaction, so that an action over many deals stays linear. */
export class RecordIndex {
  private readonly everything: Shelves = {}
  private readonly byDeal = new Map<string, Shelves>()

  constructor(records: RecordSet) {
    for (const type of recordTypes) for (const record of records[type]) this.put(type, record)
  }

  find<Type extends RecordType>(type: Type, id: string): RecordOf<Type> | undefined {
    return this.everything[type]?.get(id) as RecordOf<Type> | undefined
  }

  all<Type extends RecordType>(type: Type): RecordOf<Type>[] {
    return listOf(this.everything[type]) as RecordOf<Type>[]
  }

  /** One transaction's records with those of the workspace, or with `null` everything. */
  recordsOf(transactionId: string | null): RecordSet {
    const own = transactionId === null ? this.everything : this.byDeal.get(transactionId)
    return recordSetOf((type) => listOf((perDealTypes.has(type) ? own : this.everything)?.[type]))
  }

  put(type: RecordType, record: AnyRecord): void {
    for (const shelves of this.placesOf(type, record))
      (shelves[type] ??= new Map()).set(record.id, record)
  }

  drop(type: RecordType, record: AnyRecord): void {
    for (const shelves of this.placesOf(type, record)) shelves[type]?.delete(record.id)
  }

  private placesOf(type: RecordType, record: AnyRecord): Shelves[] {
    const transactionId = transactionIdOf(type, record)
    if (!transactionId) return [this.everything]
    let own = this.byDeal.get(transactionId)
    if (!own) this.byDeal.set(transactionId, (own = {}))
    return [this.everything, own]
  }
}
