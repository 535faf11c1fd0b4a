import {
  dependentsOf,
  fieldOf,
  recordKinds,
  wordingOf,
  type AnyRecord,
  type Deal,
  type RecordKind,
  type Section,
} from '../records'

/** A record that refers to a document, and that outlives it. */
export interface Citation {
  recordId: string
  section: Section
  noun: string
  label: string
  page: number | null
}

export function citationsOf(deal: Deal, documentId: string): Citation[] {
  const wording = wordingOf(deal)
  return dependentsOf(deal.records, 'document', documentId)
    .filter(({ link }) => link.onDelete === 'clear')
    .map(({ link, record }): Citation => {
      const { section, noun, label } = recordKinds[link.from] as RecordKind<AnyRecord>
      const page = fieldOf(record, 'page')
      return {
        recordId: record.id,
        section: typeof section === 'function' ? section(record) : section,
        noun,
        label: label(record, wording),
        page: typeof page === 'number' ? page : null,
      }
    })
    .sort((left, right) => (left.page ?? 0) - (right.page ?? 0))
}
