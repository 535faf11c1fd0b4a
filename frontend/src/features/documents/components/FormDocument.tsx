import type { DocumentCategory } from '@deal-workspace/shared'
import type { ReactElement } from 'react'
import { useController, type FieldValues } from 'react-hook-form'
import type { FormFieldProps } from '@/components/form'
import { PickerField, useSheets } from '@/components/ui'
import { useDeal } from '@/features/current-deal'
import { DocumentPickerSheet } from './DocumentPickerSheet'

/** A form field whose value is a document's id, or null. Documents of `category` are offered first. */
export function FormDocument<Typed extends FieldValues, Values>({
  control,
  name,
  label,
  hint,
  category,
}: FormFieldProps<Typed, Values> & { category?: DocumentCategory }): ReactElement {
  const { field, fieldState } = useController({ control, name })
  const { documents } = useDeal()
  const sheets = useSheets()
  return (
    <PickerField
      label={label}
      hint={hint}
      error={fieldState.error?.message}
      value={documents.find(({ id }) => id === field.value)?.title}
      placeholder="Choose or import a PDF"
      onPress={() =>
        sheets.open(<DocumentPickerSheet category={category} onPick={field.onChange} />)
      }
      onClear={() => field.onChange(null)}
    />
  )
}
