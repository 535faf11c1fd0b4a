import { editFinding, findingForm } from '@deal-workspace/shared'
import type { ReactElement } from 'react'
import { FormSheet } from '@/components/form'
import { useThisSheet } from '@/components/ui'
import { useDeal } from '@/features/current-deal'
import { useActionForm } from '@/features/workspace'
import { FindingFields } from './FindingFields'

export function EditFindingSheet({ findingId }: { findingId: string }): ReactElement {
  const { findings, transaction } = useDeal()
  const finding = findings.find(({ id }) => id === findingId)
  const { close } = useThisSheet()
  const form = useActionForm({
    schema: findingForm,
    values: {
      title: finding?.title ?? '',
      severity: finding?.severity ?? 'minor',
      location: finding?.location ?? '',
      notes: finding?.notes ?? '',
      documentId: finding?.documentId ?? null,
      page: String(finding?.page ?? ''),
    },
    save: (values, write) =>
      write(editFinding, { ...values, findingId, transactionId: transaction.id }),
    onSaved: close,
  })
  return (
    <FormSheet tall form={form} title="Edit finding">
      <FindingFields control={form.control} />
    </FormSheet>
  )
}
