import type { ReactElement } from 'react'
import { useController, type FieldValues } from 'react-hook-form'
import { Choices, Field, type Choice } from '../ui'
import type { FormFieldProps } from './types'

interface FormChoiceProps<Typed extends FieldValues, Values, Value> extends FormFieldProps<
  Typed,
  Values
> {
  choices: readonly Choice<Value>[]
  onChoose?(value: Value): void
}

export function FormChoice<Typed extends FieldValues, Values, Value>({
  control,
  name,
  label,
  hint,
  choices,
  onChoose,
}: FormChoiceProps<Typed, Values, Value>): ReactElement {
  const { field, fieldState } = useController({ control, name })
  function choose(value: Value): void {
    field.onChange(value)
    onChoose?.(value)
  }
  return (
    <Field label={label} hint={hint} error={fieldState.error?.message}>
      <Choices edits label={label} choices={choices} value={field.value} onChange={choose} />
    </Field>
  )
}
