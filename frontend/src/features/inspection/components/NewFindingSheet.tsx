import { addFinding, findingForm } from '@deal-workspace/shared'
import Camera from 'lucide-react-native/icons/camera'
import { useRef, useState, type ReactElement } from 'react'
import { FormSheet } from '@/components/form'
import { Button, showDone, useSheets, useThisSheet } from '@/components/ui'
import { useDealPlace } from '@/features/current-deal'
import { useActionForm } from '@/features/workspace'
import { FindingFields, type TypedFinding } from './FindingFields'
import { FindingSheet } from './FindingSheet'

type Afterwards = 'close' | 'another' | 'photos'

interface NewFindingFormProps {
  start: TypedFinding
  /** The title of the finding that was saved just before. */
  lastSaved?: string
  onAnother(saved: TypedFinding): void
}

function NewFindingForm({ start, lastSaved, onAnother }: NewFindingFormProps): ReactElement {
  const { transactionId } = useDealPlace()
  const sheets = useSheets()
  const { close } = useThisSheet()
  const afterwards = useRef<Afterwards>('close')
  const form = useActionForm({
    schema: findingForm,
    values: start,
    save: (values, write) => write(addFinding, { ...values, transactionId }),
    onSaved(findingId: string): void {
      if (afterwards.current === 'another') return onAnother(form.getValues())
      close()
      if (afterwards.current === 'photos') sheets.open(<FindingSheet findingId={findingId} />)
      else showDone('Finding saved')
    },
  })
  function saveThen(next: Afterwards): Promise<void> {
    afterwards.current = next
    return form.submit()
  }

  return (
    <FormSheet
      tall
      form={{ ...form, submit: () => saveThen('close') }}
      title="New finding"
      subtitle={lastSaved && `Saved: ${lastSaved}`}
      secondary={
        <Button
          edits
          grow
          variant="outline"
          label="Save and add another"
          onPress={() => saveThen('another')}
        />
      }
    >
      <FindingFields control={form.control} autoFocus />
      <Button
        edits
        variant="text"
        icon={Camera}
        label="Save and add photos"
        onPress={() => saveThen('photos')}
      />
    </FormSheet>
  )
}

interface NewFindingSheetProps {
  documentId: string | null
  page?: number
}

/** "Save and add another" starts a fresh form at the same place in the report and the house. */
export function NewFindingSheet({ documentId, page }: NewFindingSheetProps): ReactElement {
  const [saved, setSaved] = useState<TypedFinding[]>([])
  const last = saved.at(-1)
  const place = last ?? { location: '', documentId, page: String(page ?? '') }
  return (
    <NewFindingForm
      key={saved.length}
      start={{ ...place, title: '', severity: 'minor', notes: '' }}
      lastSaved={last?.title}
      onAnother={(finding) => setSaved([...saved, finding])}
    />
  )
}
