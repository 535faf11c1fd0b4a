import {
  attachmentsOf,
  checklistLabels,
  checklistStateLabels,
  countOf,
  removeChecklistItem,
  setChecklistState,
  type ChecklistItem,
} from '@deal-workspace/shared'
import type { ReactElement } from 'react'
import { ClosesItself } from '@/components/ClosesItself'
import { Choices, choicesFrom, ConfirmSheet, Sheet, Text } from '@/components/ui'
import { Attachments } from '@/features/attachments'
import { useDeal, useDealAction } from '@/features/current-deal'
import { RecordTools } from '@/features/findings'
import { whoAndWhen } from '../describeItem'
import { EditItemSheet } from './ItemFormSheets'
import { LinkedDocument } from './LinkedDocument'
import { RepairToVerify } from './RepairToVerify'

function DeleteItemSheet({ item }: { item: ChecklistItem }): ReactElement {
  const files = attachmentsOf(useDeal(), { checklistItemId: item.id }).length
  const remove = useDealAction(removeChecklistItem)
  const consequences = [
    files > 0 ? `It is deleted with its ${countOf(files, 'attachment')}.` : 'It leaves the list.',
    item.repairId && 'The repair stays.',
    item.documentId && 'The linked document stays in Documents.',
    'To keep it on record, mark it not applicable instead.',
  ]
  return (
    <ConfirmSheet
      destructive
      title="Delete this item?"
      text={consequences.filter(Boolean).join(' ')}
      confirmLabel="Delete item"
      onConfirm={() => remove({ itemId: item.id })}
    />
  )
}

export function ItemSheet({ itemId }: { itemId: string }): ReactElement {
  const deal = useDeal()
  const setState = useDealAction(setChecklistState)
  const item = deal.checklistItems.find(({ id }) => id === itemId)
  if (!item) return <ClosesItself />
  const repair = deal.repairs.find(({ id }) => id === item.repairId)

  return (
    <Sheet title={item.text} subtitle={`${checklistLabels[item.kind]} list`}>
      <RecordTools
        noun="item"
        editSheet={<EditItemSheet item={item} />}
        deleteSheet={<DeleteItemSheet item={item} />}
      >
        <Text variant="small">{whoAndWhen(item, deal.workspace) ?? 'Not ticked yet'}</Text>
      </RecordTools>
      <Choices
        edits
        label="State"
        choices={choicesFrom(checklistStateLabels)}
        value={item.state}
        onChange={(state) => setState({ itemId, state })}
      />
      {repair && <RepairToVerify repair={repair} />}
      <Attachments owner={{ checklistItemId: itemId }} title="Evidence" />
      <LinkedDocument item={item} />
    </Sheet>
  )
}
