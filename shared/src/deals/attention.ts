import { checklistConcerns } from '../checklists/concerns'
import { deadlineConcerns } from '../deadlines/concerns'
import { documentConcerns } from '../documents/concerns'
import { inspectionConcerns } from '../inspection/concerns'
import type { Deal, Stage } from '../records'
import { repairConcerns } from '../repairs/concerns'
import { hasReached } from '../stages'
import { termsConcerns } from '../terms/concerns'
import type { WallClock } from '../values'
import type { Concern, ConcernFinder } from './concern'

const finders: readonly ConcernFinder[] = [
  deadlineConcerns,
  termsConcerns,
  documentConcerns,
  inspectionConcerns,
  repairConcerns,
  checklistConcerns,
]
const worstFirst: readonly Concern['level'][] = ['bad', 'warning', 'open']

function concernsOf(deal: Deal, now: WallClock): Concern[] {
  if (deal.transaction.stage === 'cancelled') return []
  const found = finders.flatMap((find) => find(deal, now))
  return worstFirst.flatMap((level) => found.filter((concern) => concern.level === level))
}

export function needsAttention(deal: Deal, now: WallClock): Concern[] {
  return concernsOf(deal, now).filter(({ level }) => level !== 'open')
}

/** What a move to `stage` would leave unfinished. It informs the move and never blocks it. */
export function stillOpenAt(stage: Stage, deal: Deal, now: WallClock): Concern[] {
  return concernsOf(deal, now).filter(
    ({ level, dueBy }) => level === 'bad' || hasReached(stage, dueBy),
  )
}
