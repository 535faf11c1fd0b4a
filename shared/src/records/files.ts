import type { RecordType } from './kind'
import { fieldOf, recordKinds, type AnyRecord } from './registry'

/** The keys of the stored files that a record names. */
export function fileKeysOf(type: RecordType, record: AnyRecord | null): string[] {
  const fields: readonly string[] = recordKinds[type].fileFields ?? []
  return fields
    .map((field) => record && fieldOf(record, field))
    .filter((key) => typeof key === 'string')
}
