import { recordTypes, type Link, type RecordType } from './kind'
import { fieldOf, recordKinds, type AnyRecord, type RecordSet } from './registry'

export interface LinkField extends Link {
  from: RecordType
  field: string
}

export const linkFields: readonly LinkField[] = recordTypes.flatMap((from) =>
  Object.entries<Link>(recordKinds[from].links ?? {}).map(([field, link]) => ({
    ...link,
    from,
    field,
  })),
)

export function linkedIds(record: AnyRecord, field: string): string[] {
  const value = fieldOf(record, field)
  return (Array.isArray(value) ? value : [value]).filter((id) => typeof id === 'string')
}

export interface Dependent {
  link: LinkField
  record: AnyRecord
}

/** The records that name a record, each with the link that it uses. */
export function dependentsOf(records: RecordSet, type: RecordType, id: string): Dependent[] {
  return linkFields
    .filter((link) => link.to === type)
    .flatMap((link) => {
      const candidates: readonly AnyRecord[] = records[link.from]
      return candidates
        .filter((record) => linkedIds(record, link.field).includes(id))
        .map((record) => ({ link, record }))
    })
}
