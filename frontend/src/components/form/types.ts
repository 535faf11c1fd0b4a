import type { Control, FieldPath, FieldValues, UseFormReturn } from 'react-hook-form'
import type { FieldProps } from '../ui'

export interface SavingForm<Typed extends FieldValues, Values = unknown> extends UseFormReturn<
  Typed,
  unknown,
  Values
> {
  /** Validates and saves. A second call for the same values does nothing. */
  submit(): Promise<void>
}

export interface FormFieldProps<Typed extends FieldValues, Values> extends Omit<
  FieldProps,
  'error'
> {
  control: Control<Typed, unknown, Values>
  name: FieldPath<Typed>
}
