import type { ReactElement, ReactNode } from 'react'
import { useFormState, type FieldValues } from 'react-hook-form'
import { Button, Inline, Notice, Sheet, type SheetProps } from '../ui'
import type { SavingForm } from './types'

interface FormFooterProps<Typed extends FieldValues, Values> {
  form: SavingForm<Typed, Values>
  saveLabel?: string
  destructive?: boolean
  /** Another button, beside the save button. */
  secondary?: ReactNode
}

/** The save button, under any refusal that belongs to no field. */
export function FormFooter<Typed extends FieldValues, Values>({
  form,
  saveLabel = 'Save',
  destructive,
  secondary,
}: FormFooterProps<Typed, Values>): ReactElement {
  const problem = useFormState({ control: form.control }).errors.root?.message
  return (
    <>
      {problem ? <Notice tone="bad" text={problem} /> : null}
      <Inline wrap>
        {secondary}
        <Button
          edits
          grow
          label={saveLabel}
          variant={destructive ? 'destructive' : 'filled'}
          onPress={form.submit}
        />
      </Inline>
    </>
  )
}

type FormSheetProps<Typed extends FieldValues, Values> = FormFooterProps<Typed, Values> &
  Omit<SheetProps, 'footer' | 'hasUnsavedChanges'>

export function FormSheet<Typed extends FieldValues, Values>({
  form,
  saveLabel,
  destructive,
  secondary,
  ...sheet
}: FormSheetProps<Typed, Values>): ReactElement {
  const { isDirty } = useFormState({ control: form.control })
  return (
    <Sheet
      {...sheet}
      hasUnsavedChanges={isDirty}
      footer={<FormFooter {...{ form, saveLabel, destructive, secondary }} />}
    />
  )
}
