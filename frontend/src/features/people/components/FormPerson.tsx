import type { Person, PersonRole } from '@deal-workspace/shared'
import type { ReactElement } from 'react'
import { useController, type FieldValues } from 'react-hook-form'
import type { FormFieldProps } from '@/components/form'
import { PickerField, useSheets } from '@/components/ui'
import { usePerson } from '../hooks/usePerson'
import { PersonPickerSheet } from './PersonPickerSheet'

interface FormPersonProps<Typed extends FieldValues, Values> extends FormFieldProps<Typed, Values> {
  role: PersonRole
  onPick?(person: Person): void
}

/** A form field whose value is a person's id, or null. */
export function FormPerson<Typed extends FieldValues, Values>({
  control,
  name,
  label,
  hint,
  role,
  onPick,
}: FormPersonProps<Typed, Values>): ReactElement {
  const { field, fieldState } = useController({ control, name })
  const sheets = useSheets()
  const { data: person } = usePerson(field.value as string | null)
  function pick(picked: Person): void {
    field.onChange(picked.id)
    onPick?.(picked)
  }
  return (
    <PickerField
      label={label}
      hint={hint}
      error={fieldState.error?.message}
      value={person?.name}
      placeholder="Choose or add a person"
      onPress={() =>
        sheets.open(
          <PersonPickerSheet title={`Choose ${label.toLowerCase()}`} role={role} onPick={pick} />,
        )
      }
      onClear={() => field.onChange(null)}
    />
  )
}
