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
    const others = checklistOf(deal, item.kind)
    if (direction === 'up') others.reverse()
    const [passed, beyond] = others.slice(others.findIndex(({ id }) => id === itemId) + 1)
    if (!passed) refuse(`That item is already ${direction === 'up' ? 'first' : 'last'}.`)
    const step = direction === 'up' ? -1 : 1
    const position = beyond ? (passed.position + beyond.position) / 2 : passed.position + step
    draft.update('checklistItem', itemId, { position, touched: true })
    draft.note(itemId, `Moved ${direction === 'up' ? 'above' : 'below'} "${passed.text}"`)
  },
)

export const removeChecklistItem: DealAction<OnItem> = dealAction((draft, _deal, { itemId }) =>
  draft.remove('checklistItem', itemId, { dismissed: true }),
)
