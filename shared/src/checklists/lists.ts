import type { Draft, NewRecord } from '../actions/draft'
import type { Checklist, ChecklistItem, Deal } from '../records'

type WithItems = Pick<Deal, 'checklistItems'>

export function checklistOf({ checklistItems }: WithItems, kind: Checklist): ChecklistItem[] {
  return checklistItems
    .filter((item) => item.kind === kind)
    .sort((left, right) => left.position - right.position || (left.id < right.id ? -1 : 1))
}

export interface ChecklistProgress {
  done: number
  /** Leaves out what is not applicable. */
  total: number
}

export function checklistProgress(
  { checklistItems }: WithItems,
  kind: Checklist,
): ChecklistProgress {
  const counted = checklistItems.filter(
    (item) => item.kind === kind && item.state !== 'not_applicable',
  )
  return { done: counted.filter(({ state }) => state === 'done').length, total: counted.length }
}

type NewItem = Pick<ChecklistItem, 'transactionId' | 'kind' | 'text'> &
  Partial<NewRecord<'checklistItem'>>

/** An open item, at the end of its list unless it has a position. */
export function createChecklistItem(draft: Draft, item: NewItem): ChecklistItem {
  const last = (): number =>
    checklistOf(draft.deal(item.transactionId), item.kind).at(-1)?.position ?? 0
  return draft.create('checklistItem', {
    source: null,
    touched: false,
    state: 'open',
    doneBy: null,
    doneAt: null,
    repairId: null,
    documentId: null,
    ...item,
    position: item.position ?? Math.max(0, last()) + 1,
  })
}
