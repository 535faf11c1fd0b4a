import type { PersonRole } from '@deal-workspace/shared'
import type { ReactElement } from 'react'
import { useController, type FieldValues } from 'react-hook-form'
import type { FormFieldProps } from '@/components/form'
import { PickerField, useSheets } from '@/components/ui'
import { findPerson } from '@/database'
import { useRead } from '@/features/workspace'
import { PersonPickerSheet } from './PersonPickerSheet'

/** A form field whose value is a person's id, or null. */
export function FormPerson<Typed extends FieldValues, Values>({
  control,
  name,
  label,
  hint,
  role,
}: FormFieldProps<Typed, Values> & { role: PersonRole }): ReactElement {
  const { field, fieldState } = useController({ control, name })
  const personId = field.value as string | null
  const sheets = useSheets()
  const { data: person } = useRead(
    { key: ['person', personId], reads: ['person'] },
    async ({ db }) => (personId ? findPerson(db, personId) : null),
  )
  return (
    <PickerField
      label={label}
      hint={hint}
      error={fieldState.error?.message}
      value={person?.name}
      placeholder="Choose or add a person"
      onPress={() =>
        sheets.open(
          <PersonPickerSheet
            title={`Choose ${label.toLowerCase()}`}
            role={role}
            onPick={({ id }) => field.onChange(id)}
          />,
        )
      }
      onClear={() => field.onChange(null)}
    />
  )
}
