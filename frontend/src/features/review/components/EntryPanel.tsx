import type { ReactElement, ReactNode } from 'react'
import type { FieldValues } from 'react-hook-form'
import { FormFooter, type SavingForm } from '@/components/form'
import { Button, Group, Page, Stack } from '@/components/ui'

interface EntryPanelProps<Typed extends FieldValues, Values> {
  title: string
  form: SavingForm<Typed, Values>
  saveLabel: string
  onClose(): void
  children: ReactNode
}

/** A form beside the page. A sheet would cover the words that are being copied. */
export function EntryPanel<Typed extends FieldValues, Values>({
  title,
  form,
  saveLabel,
  onClose,
  children,
}: EntryPanelProps<Typed, Values>): ReactElement {
  function cancel(): void {
    form.reset(undefined, { keepDirtyValues: false })
    onClose()
  }
  return (
    <Page>
      <Group title={title}>
        <Stack>
          {children}
          <FormFooter
            form={form}
            saveLabel={saveLabel}
            secondary={<Button variant="text" label="Cancel" onPress={cancel} />}
          />
        </Stack>
      </Group>
    </Page>
  )
}
