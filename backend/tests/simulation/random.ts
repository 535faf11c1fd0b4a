import { createHash } from 'node:crypto'

/** Every choice of a run comes from here, so that its seed replays it. */
export class Random {
  private drawn = 0

  constructor(readonly seed: number) {}

  below(limit: number) {
    return this.digest().readUInt32BE() % limit
  }

  chance(percent: number) {
    return this.below(100) < percent
  }

  one<const Value>(values: readonly Value[]) {
    return values[this.below(values.length)]!
  }

  weighted<Key extends string>(weights: Record<Key, number>) {
    const entries = Object.entries(weights) as [Key, number][]
    return this.one(entries.flatMap(([key, weight]) => Array<Key>(weight).fill(key)))
  }

  readonly id = () =>
    this.digest()
      .toString('hex')
      .replace(/^(.{8})(.{4}).(.{3}).(.{3})(.{12}).*/, '$1-$2-4$3-8$4-$5')

  private digest() {
    return createHash('sha256').update(`${this.seed}/${this.drawn++}`).digest()
  }
}
