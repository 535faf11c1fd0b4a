import * as shared from '..'
import type { Action, Deal, RecordType } from '..'

/** The test's choices, drawn in turn from one generated list of numbers. */
export class Dice {
  private rolled = 0

  constructor(
    readonly deal: Deal,
    private readonly everything: shared.RecordSet,
    private readonly rolls: readonly number[],
  ) {}

  below(limit: number): number {
    return (this.rolls[this.rolled++ % this.rolls.length] ?? 0) % Math.max(1, limit)
  }

  one<const Value>(values: readonly Value[]): Value {
    return values[this.below(values.length)] as Value
  }

  key<Key extends string>(labels: Record<Key, unknown>): Key {
    return this.one(shared.keysOf(labels))
  }

  /** One of the deal's records or, where it has none of the type, an id that names nothing. */
  id(type: RecordType): string {
    const ids = this.deal.records[type].map(({ id }) => id)
    return this.one(ids) ?? shared.derivedId(this.deal.transaction.id, 'missing')
  }

  maybe(type: RecordType): string | null {
    return this.deal.records[type].length > 0 ? this.one([null, this.id(type)]) : null
  }

  findingIds(): string[] {
    return [...new Set([this.id('finding'), this.id('finding')])].slice(this.below(2) - 2)
  }

  /** Some of a request's findings, so that most bids are ones that the request can take. */
  cover(bidRequestId: string | undefined): string[] {
    const asked = this.deal.bidRequests.find(({ id }) => id === bidRequestId)?.findingIds ?? []
    return this.one([asked, asked, asked.slice(0, 1), this.findingIds()])
  }

  /** A document of any deal. */
  anyDocument(): shared.DealDocument | undefined {
    return this.one(this.everything.document)
  }

  text(): string {
    return `Text ${this.below(1000)}`
  }

  date(): string {
    return shared.shiftDate('2025-03-03', this.below(60))
  }

  fileKey(extension: string): string {
    return `${String(this.below(1000)).padStart(64, '0')}.${extension}`
  }
}

type Exports = typeof shared
export type ActionName = {
  [Name in keyof Exports]: Exports[Name] extends Action<never, unknown> ? Name : never
}[keyof Exports]
export type InputOf<Name extends ActionName> =
  Exports[Name] extends Action<infer Input, unknown> ? Omit<Input, 'transactionId'> : never

export type Moves<Name extends ActionName> = { [One in Name]: (dice: Dice) => InputOf<One> }
