import type { ReactElement } from 'react'
import type { FieldValues } from 'react-hook-form'
import { FormText, type FormTextProps } from '@/components/form'

export function EmailField<Typed extends FieldValues, Values>(
  props: Omit<FormTextProps<Typed, Values>, 'label'>,
): ReactElement {
  return (
    <FormText
      label="Email"
      inputMode="email"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  )
}
