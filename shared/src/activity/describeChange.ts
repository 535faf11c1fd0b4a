import { isSameValue } from '../actions/draft'
import {
  fieldOf,
  linkedIds,
  linkFields,
  recordKinds,
  type AnyRecord,
  type FieldWording,
  type RecordType,
  type Wording,
} from '../records'

export interface FieldChange {
  field: string
  name: string
  /** Null where the field was, or became, blank. */
  from: string | null
  to: string | null
}

type Values = Partial<AnyRecord> | null

function wordValue(
  type: RecordType,
  record: Values,
  field: string,
  wording: Wording,
): string | null {
  const value = record && fieldOf(record as AnyRecord, field)
  if (value === null || value === undefined || value === '') return null
  const fieldWording = fieldWordings(type)[field]
  if (typeof fieldWording === 'object' && fieldWording) return fieldWording[1](value, wording)
  const link = linkFields.find((candidate) => candidate.from === type && candidate.field === field)
  if (link)
    return linkedIds(record as AnyRecord, field)
      .map((id) => wording.nameOf(link.to, id))
      .join(', ')
  if (typeof value === 'boolean') return value ? 'yes' : 'no'
  return typeof value === 'string' ? value : JSON.stringify(value)
}

function fieldWordings(type: RecordType): Record<string, FieldWording<unknown>> {
  return recordKinds[type].fields as Record<string, FieldWording<unknown>>
}

/** Each field that differs between two states of a record, in words. Either may be partial. */
export function fieldChanges(
  type: RecordType,
  before: Values,
  after: Values,
  wording: Wording,
): FieldChange[] {
  return Object.entries(fieldWordings(type)).flatMap(([field, fieldWording]) => {
    const [old, current] = [before, after].map(
      (record) => (record && fieldOf(record as AnyRecord, field)) ?? null,
    )
    if (fieldWording === null || isSameValue(old, current)) return []
    return {
      field,
      name: typeof fieldWording === 'string' ? fieldWording : fieldWording[0],
      from: wordValue(type, before, field, wording),
      to: wordValue(type, after, field, wording),
    }
  })
}

/** "Price: $400,000 → $412,000". */
export function wordFieldChange({ name, from, to }: FieldChange): string {
  return `${name}: ${from ?? 'blank'} → ${to ?? 'blank'}`
}
