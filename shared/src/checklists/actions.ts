import { z } from 'zod'
import { dealAction, type DealAction } from '../actions/dealAction'
import { refuse } from '../actions/refusal'
import { checklistItemSchema, type ChecklistItem } from '../records'
import { typedText } from '../values'
import { checklistOf, createChecklistItem } from './lists'

const { shape } = checklistItemSchema

export const checklistItemForm = z.object({
  text: typedText(shape.text, 'Say what needs checking.'),
})
export const checklistDocumentForm = z.object({ documentId: shape.documentId })

type ItemDetails = Pick<ChecklistItem, 'text' | 'documentId'>

interface OnItem {
  itemId: string
}

export const addChecklistItem: DealAction<
  Pick<ChecklistItem, 'kind' | 'text'>,
  ChecklistItem
> = dealAction((draft, { transaction }, { kind, text }) =>
  createChecklistItem(draft, { transactionId: transaction.id, kind, text, touched: true }),
)

export const editChecklistItem: DealAction<OnItem & Partial<ItemDetails>> = dealAction(
  (draft, _deal, { itemId, text, documentId }) => {
    const before = draft.get('checklistItem', itemId)
    const after = draft.update('checklistItem', itemId, { text, documentId })
    if (after !== before) draft.update('checklistItem', itemId, { touched: true })
  },
)

/** Ticks an item, marks it not applicable or opens it again, and keeps who did and when. */
export const setChecklistState: DealAction<OnItem & Pick<ChecklistItem, 'state'>> = dealAction(
  (draft, _deal, { itemId, state }) => {
    if (draft.get('checklistItem', itemId).state === state) return
    const { actor, now } = draft.context
    const isOpen = state === 'open'
    draft.update('checklistItem', itemId, {
      state,
      touched: true,
      doneBy: isOpen ? null : actor.name,
      doneAt: isOpen ? null : now,
    })
  },
)

export const moveChecklistItem: DealAction<OnItem & { direction: 'up' | 'down' }> = dealAction(
  (draft, deal, { itemId, direction }) => {
    const item = draft.get('checklistItem', itemId)
    const list = checklistOf(deal, item.kind)
    const from = list.findIndex(({ id }) => id === itemId)
    const to = direction === 'up' ? from - 1 : from + 1
    const passed = list[to]
    if (!passed) refuse(`That item is already ${direction === 'up' ? 'first' : 'last'}.`)
    // The two trade positions. Where a returning template line shares one, later items make room.
    let previous = -Infinity
    for (const [place, { id, position }] of list.entries()) {
      const holder = place === from ? passed.id : place === to ? itemId : id
      previous = position > previous ? position : previous + 0.5
      draft.update('checklistItem', holder, { position: previous })
      draft.note(holder, 'Reordered')
    }
    draft.update('checklistItem', itemId, { touched: true })
    draft.note(itemId, `Moved ${direction === 'up' ? 'above' : 'below'} "${passed.text}"`)
  },
)

export const removeChecklistItem: DealAction<OnItem> = dealAction((draft, _deal, { itemId }) =>
  draft.remove('checklistItem', itemId, { dismissed: true }),
)
