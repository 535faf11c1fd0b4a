import { currencySymbol } from '@deal-workspace/shared'
import { use, type ReactElement } from 'react'
import { useController, type FieldValues } from 'react-hook-form'
import { Text, TextField, type TextFieldProps } from '../ui'
import { FormCountry } from './FormLocale'
import type { FormFieldProps } from './types'

export type FormTextProps<Typed extends FieldValues, Values> = FormFieldProps<Typed, Values> &
  Omit<TextFieldProps, 'value' | 'error'>

/** `onChangeText` hears the user's typing only, so two fields can fill each other in. */
export function FormText<Typed extends FieldValues, Values>({
  control,
  name,
  onChangeText,
  ...input
}: FormTextProps<Typed, Values>): ReactElement {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name })
  function type(text: string): void {
    onChange(text)
    onChangeText?.(text)
  }
  return (
    <TextField
      {...input}
      ref={ref}
      value={value}
      onChangeText={type}
      onBlur={onBlur}
      error={fieldState.error?.message}
    />
  )
}

/** Amounts and dates take letters too ("412k", "Mar 3"), which a number pad lacks. */
export const digitsFirst = {
  keyboardType: 'numbers-and-punctuation',
  autoCorrect: false,
  autoCapitalize: 'none',
} as const

export function FormAmount<Typed extends FieldValues, Values>(
  props: FormTextProps<Typed, Values>,
): ReactElement {
  const symbol = (
    <Text tone="secondary" aria-hidden style={{ flexShrink: 0 }}>
      {currencySymbol(use(FormCountry))}
    </Text>
  )
  return <FormText {...digitsFirst} before={symbol} {...props} />
}
