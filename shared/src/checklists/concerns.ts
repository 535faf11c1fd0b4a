import type { Concern, ConcernFinder } from '../deals/concern'
import { checklistLabels, keysOf, type Checklist, type Stage } from '../records'
import { hasReached } from '../stages/order'
import { countOf } from '../values'
import { checklistOf } from './lists'

/** Each list is worked through during the stage of its own name, and is due by the next. */
const dueBy: Record<Checklist, Stage> = { walkthrough: 'closing', closing: 'closed' }

export const checklistConcerns: ConcernFinder = (deal) =>
  keysOf(checklistLabels).flatMap((kind): Concern[] => {
    const open = checklistOf(deal, kind).filter(({ state }) => state === 'open')
    if (open.length === 0) return []
    return [
      {
        text: `${countOf(open.length, `${kind} item`)} to tick`,
        section: 'checklist',
        recordId: kind,
        level: hasReached(deal.transaction.stage, kind) ? 'warning' : 'open',
        dueBy: dueBy[kind],
      },
    ]
  })
