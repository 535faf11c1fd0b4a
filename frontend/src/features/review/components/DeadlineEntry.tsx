import { addDeadlineFromPage, datedDeadlineForm, type PageSource } from '@deal-workspace/shared'
import type { ReactElement } from 'react'
import { FormDate, FormText } from '@/components/form'
import { showDone } from '@/components/ui'
import { useDeal } from '@/features/current-deal'
import { useActionForm } from '@/features/workspace'
import { EntryPanel } from './EntryPanel'

interface DeadlineEntryProps {
  source: PageSource
  onClose(): void
}

export function DeadlineEntry({ source, onClose }: DeadlineEntryProps): ReactElement {
  const { transaction, workspace } = useDeal()
  const form = useActionForm({
    schema: datedDeadlineForm(workspace.country),
    values: { title: '', dueDate: '' },
    draftKey: `review/${source.documentId}/deadline`,
    save: (deadline, write) =>
      write(addDeadlineFromPage, { transactionId: transaction.id, ...source, ...deadline }),
    onSaved() {
      showDone('Added to Deadlines')
      onClose()
    },
  })
  return (
    <EntryPanel
      title={`Deadline from page ${source.page}`}
      form={form}
      saveLabel="Save deadline"
      onClose={onClose}
    >
      <FormText control={form.control} name="title" label="Title" />
      <FormDate control={form.control} name="dueDate" label="Due date" />
    </EntryPanel>
  )
}
