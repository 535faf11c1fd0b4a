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

const perDealTypes = new Set<RecordType>(['transaction', ...dealRecordTypes])

/** Records by id and by transaction, so that an action over many deals stays linear. */
export class RecordIndex {
  private readonly shelves = new Map<string, Shelf>()

  constructor(records: RecordSet) {
    for (const type of recordTypes) for (const record of records[type]) this.put(type, record)
  }

  find<Type extends RecordType>(type: Type, id: string): RecordOf<Type> | undefined {
    return this.shelves.get(type)?.get(id) as RecordOf<Type> | undefined
  }

  all<Type extends RecordType>(type: Type): RecordOf<Type>[] {
    return this.list(type) as RecordOf<Type>[]
  }

  /** One transaction's records with those of the workspace, or with `null` everything. */
  recordsOf(transactionId: string | null): RecordSet {
    return recordSetOf((type) => {
      const isPerDeal = transactionId !== null && perDealTypes.has(type)
      return this.list(isPerDeal ? `${type}/${transactionId}` : type)
    })
  }

  put(type: RecordType, record: AnyRecord): void {
    for (const shelf of this.shelvesFor(type, record)) shelf.set(record.id, record)
  }

  drop(type: RecordType, record: AnyRecord): void {
    for (const shelf of this.shelvesFor(type, record)) shelf.delete(record.id)
  }

  private list(shelf: string): AnyRecord[] {
    return [...(this.shelves.get(shelf)?.values() ?? [])]
  }

  private shelvesFor(type: RecordType, record: AnyRecord): Shelf[] {
    const transactionId = transactionIdOf(type, record)
    return (transactionId ? [type, `${type}/${transactionId}`] : [type]).map((name) => {
      const shelf = this.shelves.get(name) ?? new Map<string, AnyRecord>()
      this.shelves.set(name, shelf)
      return shelf
    })
  }
}
