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
import {
  Button,
  Choices,
  choicesFrom,
  ConfirmSheet,
  Inline,
  Sheet,
  Stack,
  Text,
  useSheets,
} from '@/components/ui'
import { Attachments } from '@/features/attachments'
import { useDeal, useDealAction } from '@/features/current-deal'
import { whoAndWhen } from '../describeItem'
import { EditItemSheet } from './ItemFormSheets'
import { RepairToVerify } from './RepairToVerify'

function RemoveItemSheet({ item }: { item: ChecklistItem }): ReactElement {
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
      title="Remove this item?"
      text={consequences.filter(Boolean).join(' ')}
      confirmLabel="Remove item"
      onConfirm={() => remove({ itemId: item.id })}
    />
  )
}

export function ItemSheet({ itemId }: { itemId: string }): ReactElement {
  const deal = useDeal()
  const sheets = useSheets()
  const setState = useDealAction(setChecklistState)
  const item = deal.checklistItems.find(({ id }) => id === itemId)
  if (!item) return <ClosesItself />
  const repair = deal.repairs.find(({ id }) => id === item.repairId)
  const signOff = whoAndWhen(item, deal.workspace)

  const footer = (
    <Inline wrap>
      <Button
        edits
        grow
        variant="destructive"
        label="Remove"
        onPress={() => sheets.open(<RemoveItemSheet item={item} />)}
      />
      <Button
        edits
        grow
        variant="outline"
        label="Edit"
        onPress={() => sheets.open(<EditItemSheet item={item} />)}
      />
    </Inline>
  )
  return (
    <Sheet title={item.text} subtitle={`${checklistLabels[item.kind]} list`} footer={footer}>
      <Stack gap="xs">
        <Choices
          edits
          label="State"
          choices={choicesFrom(checklistStateLabels)}
          value={item.state}
          onChange={(state) => setState({ itemId, state })}
        />
        {signOff ? <Text variant="small">{signOff}</Text> : null}
      </Stack>
      {repair && <RepairToVerify repair={repair} />}
      <Attachments owner={{ checklistItemId: itemId }} title="Evidence" />
    </Sheet>
  )
}
