import type { Deal, Section, Stage } from '../records'
import type { WallClock } from '../values'

/** Something in a deal that is not finished, with the record that it opens. */
export interface Concern {
  text: string
  section: Section
  recordId?: string
  /** `bad` and `warning` need attention on the Overview. `open` is only listed before a stage move. */
  level: 'bad' | 'warning' | 'open'
  /** The first stage that should not be reached with this unfinished. */
  dueBy: Stage
}

export type ConcernFinder = (deal: Deal, now: WallClock) => Concern[]
