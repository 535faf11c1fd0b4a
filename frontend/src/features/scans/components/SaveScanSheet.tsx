import {
  countOf,
  documentCategoryLabels,
  documentForm,
  formatDate,
  Refusal,
} from '@deal-workspace/shared'
import { router } from 'expo-router'
import { useState, type ReactElement } from 'react'
import { FormChoice, FormSheet, FormText } from '@/components/form'
import { choicesFrom, messageOf, ProgressBar, showDone, useThisSheet } from '@/components/ui'
import { useActionForm, useNow } from '@/features/workspace'
import { useScan } from '../hooks/useScan'
import { scanRoutes } from '../scanRoutes'

export function SaveScanSheet({ pageCount }: { pageCount: number }): ReactElement {
  const { close } = useThisSheet()
  const { change } = useScan()
  const [pagesDone, setPagesDone] = useState<number | null>(null)
  const form = useActionForm({
    schema: documentForm,
    values: { title: `Scan ${formatDate(useNow().date)}`, category: 'other' },
    async save(details) {
      setPagesDone(0)
      return change((draft) => draft.save(details, setPagesDone))
        .catch((error: unknown) => ({
          ok: false as const,
          refusal: new Refusal(`The PDF was not made. Your pages are kept. ${messageOf(error)}`),
        }))
        .finally(() => setPagesDone(null))
    },
    onSaved({ document }) {
      close()
      showDone('Scan saved to Documents')
      router.replace(scanRoutes.reviewOfScan(document.transactionId, document.id))
    },
  })
  const { control } = form

  return (
    <FormSheet
      form={form}
      title="Save scan"
      subtitle={`One PDF of ${countOf(pageCount, 'page')}`}
      saveLabel={pagesDone === null ? 'Save PDF' : 'Making the PDF…'}
    >
      <FormText control={control} name="title" label="Title" selectTextOnFocus />
      <FormChoice
        control={control}
        name="category"
        label="Category"
        choices={choicesFrom(documentCategoryLabels)}
      />
      {pagesDone !== null && (
        <ProgressBar label="Making the PDF" done={pagesDone} total={pageCount} />
      )}
    </FormSheet>
  )
}
