import type { z } from 'zod'
import { formatDate, formatInstant, formatMoney, type Country } from '../values'
import type { Section } from './sections'

/** The types whose records belong to one transaction. */
export const dealRecordTypes = [
  'participant',
  'terms',
  'document',
  'offer',
  'deadline',
  'signatureStep',
  'fieldSuggestion',
  'finding',
  'bidRequest',
  'bidInvitation',
  'bid',
  'repair',
  'checklistItem',
  'attachment',
] as const

export const recordTypes = [
  'workspace',
  'holidayOverride',
  'person',
  'property',
  'transaction',
  ...dealRecordTypes,
] as const

export type RecordType = (typeof recordTypes)[number]

/** A field that holds another record's id, or a list of them. */
export interface Link {
  to: RecordType
  /** What happens to this record when the one it names is deleted. */
  onDelete: 'remove' | 'clear' | 'refuse'
  /** Fields that mean nothing once the link is cleared. */
  clearsToo?: readonly string[]
}

/** What is needed to put a record into words. */
export interface Wording {
  country: Country
  timeZone: string
  nameOf(type: RecordType, id: string): string
}

export type ValueWording<Value> = (value: Value, wording: Wording) => string

/** A field's name in the trail, with a wording for its value. `null` keeps it out of the trail. */
export type FieldWording<Value> = string | readonly [string, ValueWording<Value>] | null

/** Everything that storage, deletion and the Activity trail need to know about a record type. */
export interface RecordKind<Shape> {
  schema: z.ZodObject & z.ZodType<Shape>
  noun: string
  plural: string
  section: Section | ((record: Shape) => Section)
  label(record: Shape, wording: Wording): string
  links?: { [Field in keyof Shape]?: Link }
  /** Fields that hold a stored file's key. The file sweep keeps what these name. */
  fileFields?: readonly (keyof Shape & string)[]
  fields: {
    [Field in Exclude<keyof Shape, 'id' | 'version' | 'transactionId'>]: FieldWording<
      NonNullable<Shape[Field]>
    >
  }
}

export const asMoney: ValueWording<number> = (cents, { country }) => formatMoney(cents, country)
export const asDate: ValueWording<string> = (date) => formatDate(date)
export const asInstant: ValueWording<string> = (instant, { timeZone }) =>
  formatInstant(instant, timeZone)

export function asLabel<Value extends string>(labels: Record<Value, string>): ValueWording<Value> {
  return (value) => labels[value]
}

/** The keys of a label table, in order, for `z.enum` and for pickers. */
export function keysOf<Key extends string>(labels: Record<Key, unknown>): [Key, ...Key[]] {
  return Object.keys(labels) as [Key, ...Key[]]
}
