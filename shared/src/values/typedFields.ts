import { z } from 'zod'
import type { Country } from './countries'
import { formatDate, type DateString } from './dates'
import { formatAmount } from './money'
import { parseAmount } from './parseAmount'
import { parseDate } from './parseDate'
import { unclear, understood, type Parsed } from './parsed'

// Each function here turns typed text into a value and hands it to the record's own field schema,
// so a form declares no limit of its own.

export type TypedField<Value> = z.ZodType<Value, string>

/** Blank text is `null` where the record allows it, and "Enter …" where it does not. */
export function typedField<Value>(
  field: z.ZodType<Value>,
  parse: (text: string) => Parsed<unknown>,
  whenBlank: string,
): TypedField<Value> {
  return z.string().transform((text, context) => {
    const isBlank = text.trim() === ''
    const parsed = isBlank ? understood(null) : parse(text.trim())
    const checked = parsed.ok ? field.safeParse(parsed.value) : undefined
    if (checked?.success) return checked.data
    const message = parsed.ok ? checked?.error.issues[0]?.message : parsed.message
    context.addIssue({ code: 'custom', message: isBlank ? whenBlank : message })
    return z.NEVER
  })
}

export function typedText<Value>(
  field: z.ZodType<Value>,
  whenBlank = 'Fill this in.',
): TypedField<Value> {
  return typedField(field, understood, whenBlank)
}

export function typedAmount<Value>(field: z.ZodType<Value>): TypedField<Value> {
  return typedField(field, parseAmount, 'Enter an amount.')
}

export function typedDate<Value>(field: z.ZodType<Value>, country: Country): TypedField<Value> {
  return typedField(field, (text) => parseDate(text, country), 'Enter a date.')
}

function parseWholeNumber(text: string): Parsed<number> {
  const digits = /^(-?\d{1,9})(?: ?days?)?$/i.exec(text)?.[1]
  return digits === undefined ? unclear('Enter a whole number.') : understood(Number(digits))
}

export function typedWholeNumber<Value>(field: z.ZodType<Value>): TypedField<Value> {
  return typedField(field, parseWholeNumber, 'Enter a number.')
}

export function amountAsTyped(cents: number | null | undefined): string {
  return cents == null ? '' : formatAmount(cents)
}

export function dateAsTyped(date: DateString | null | undefined): string {
  return date == null ? '' : formatDate(date)
}
