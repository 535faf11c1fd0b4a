import type { Action } from '../actions/types'
import type { Deadline, Deal } from '../records'
import type { DateString } from '../values'
import { dateIfCounted, regenerateDeadlines } from './rules'
import { explainDate } from './working'

export interface DateMove {
  deadlineId: string
  transactionId: string
  address: string
  title: string
  /** `stays` is a fixed, done or waived deadline that would otherwise have moved. */
  outcome: 'moves' | 'goes' | 'stays'
  from: DateString
  to: DateString | null
  reason: string
  /** An open deadline is affected, so the user is asked first. */
  isOpen: boolean
}

type Fate = Pick<DateMove, 'outcome' | 'to' | 'reason'>

const reasonsToStay: Record<Deadline['status'], string> = {
  open: 'Its date is fixed',
  done: 'It is done',
  waived: 'It is waived',
}

function fateOf(old: Deadline, before: Deal, after: Deal): Fate | undefined {
  const current = after.deadlines.find(({ id }) => id === old.id)
  if (!current) return { outcome: 'goes', to: null, reason: 'No longer in Terms' }
  const to = current.dueDate
  if (to !== old.dueDate) return { outcome: 'moves', to, reason: explainDate(current, after) }
  const isHeld = current.isFixed || current.status !== 'open'
  if (isHeld && dateIfCounted(old, before) !== dateIfCounted(current, after)) {
    return { outcome: 'stays', to, reason: reasonsToStay[current.status] }
  }
  return undefined
}

export function movesBetween(before: Deal, after: Deal): DateMove[] {
  return before.deadlines.flatMap((old) => {
    const { id: deadlineId, transactionId, title, dueDate: from } = old
    const fate = from && fateOf(old, before, after)
    if (!fate) return []
    const isOpen = old.status === 'open' || fate.outcome === 'moves'
    const { address } = after.property
    return [{ ...fate, deadlineId, transactionId, address, title, from, isOpen }]
  })
}

/** The same action, answering with what it does to existing dates. Preview it; don't write it. */
export function withDateMoves<Input, Result>(
  action: Action<Input, Result>,
): Action<Input, DateMove[]> {
  return {
    scope: (input) => action.scope(input),
    apply(draft, input) {
      const deals = draft.all('transaction').map(({ id }) => draft.deal(id))
      action.apply(draft, input)
      return deals
        .flatMap((before) => {
          regenerateDeadlines(draft, draft.deal(before.transaction.id))
          return movesBetween(before, draft.deal(before.transaction.id))
        })
        .sort((left, right) => left.from.localeCompare(right.from))
    },
  }
}
