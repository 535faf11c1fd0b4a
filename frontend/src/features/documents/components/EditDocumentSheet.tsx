import {
  documentCategoryLabels,
  documentForm,
  editDocument,
  type DealDocument,
} from '@deal-workspace/shared'
import type { ReactElement } from 'react'
import { FormChoice, FormSheet, FormText } from '@/components/form'
import { choicesFrom, useThisSheet } from '@/components/ui'
import { useActionForm } from '@/features/workspace'

export function EditDocumentSheet({ document }: { document: DealDocument }): ReactElement {
  const { id: documentId, transactionId, title, category } = document
  const { close } = useThisSheet()
  const form = useActionForm({
    schema: documentForm,
    values: { title, category },
    save: (values, write) => write(editDocument, { ...values, documentId, transactionId }),
    onSaved: close,
  })
  return (
    <FormSheet form={form} title="Edit document" saveLabel="Save document">
      <FormText control={form.control} name="title" label="Title" />
      <FormChoice
        control={form.control}
        name="category"
        label="Category"
        choices={choicesFrom(documentCategoryLabels)}
      />
    </FormSheet>
  )
}
