import {
  addChecklistItem,
  checklistDocumentForm,
  checklistItemForm,
  editChecklistItem,
  type Checklist,
  type ChecklistItem,
} from '@deal-workspace/shared'
import type { ReactElement } from 'react'
import { FormSheet, FormText, type SavingForm } from '@/components/form'
import { showDone, useThisSheet } from '@/components/ui'
import { useDealPlace } from '@/features/current-deal'
import { FormDocument } from '@/features/documents'
import { useActionForm } from '@/features/workspace'

interface ItemTextSheetProps {
  form: SavingForm<Pick<ChecklistItem, 'text'>, Pick<ChecklistItem, 'text'>>
  title: string
}

function ItemTextSheet({ form, title }: ItemTextSheetProps): ReactElement {
  return (
    <FormSheet form={form} title={title} saveLabel="Save item">
      <FormText
        autoFocus
        control={form.control}
        name="text"
        label="What to check"
        onSubmitEditing={form.submit}
      />
    </FormSheet>
  )
}

export function NewItemSheet({ kind }: { kind: Checklist }): ReactElement {
  const { transactionId } = useDealPlace()
  const { close } = useThisSheet()
  const form = useActionForm({
    schema: checklistItemForm,
    values: { text: '' },
    save: ({ text }, write) => write(addChecklistItem, { transactionId, kind, text }),
    onSaved() {
      close()
      showDone('Added to the end of the list')
    },
  })
  return <ItemTextSheet form={form} title={`New ${kind} item`} />
}

export function EditItemSheet({ item }: { item: ChecklistItem }): ReactElement {
  const { id: itemId, transactionId } = item
  const { close } = useThisSheet()
  const form = useActionForm({
    schema: checklistItemForm,
    values: { text: item.text },
    save: ({ text }, write) => write(editChecklistItem, { transactionId, itemId, text }),
    onSaved: close,
  })
  return <ItemTextSheet form={form} title="Edit item" />
}

export function LinkDocumentSheet({ item }: { item: ChecklistItem }): ReactElement {
  const { id: itemId, transactionId } = item
  const { close } = useThisSheet()
  const form = useActionForm({
    schema: checklistDocumentForm,
    values: { documentId: item.documentId },
    save: ({ documentId }, write) =>
      write(editChecklistItem, { transactionId, itemId, documentId }),
    onSaved: close,
  })
  return (
    <FormSheet form={form} title="Link a document" subtitle={item.text} saveLabel="Save link">
      <FormDocument control={form.control} name="documentId" label="Document" />
    </FormSheet>
  )
}
