import { z } from 'zod'
import { dealRecordFields, idField, lineField, notesField } from './fields'
import { asLabel, keysOf, type RecordKind } from './kind'

export const suggestionStateLabels = {
  proposed: 'Proposed',
  accepted: 'Accepted',
  rejected: 'Rejected',
}

export const fieldSuggestionSchema = z.object({
  ...dealRecordFields,
  documentId: idField,
  page: z.int().min(1),
  label: lineField,
  value: lineField,
  target: lineField,
  /** The line of the document that the value was read from. */
  excerpt: notesField,
  confidence: z.number().min(0).max(1),
  state: z.enum(keysOf(suggestionStateLabels)),
})
export type FieldSuggestion = z.infer<typeof fieldSuggestionSchema>

export const fieldSuggestionKind: RecordKind<FieldSuggestion> = {
  schema: fieldSuggestionSchema,
  noun: 'suggestion',
  plural: 'suggestions',
  section: 'documents',
  label: (suggestion) => suggestion.label,
  links: { documentId: { to: 'document', onDelete: 'remove' } },
  fields: {
    documentId: 'Document',
    page: 'Page',
    label: null,
    value: 'Value',
    target: null,
    excerpt: null,
    confidence: null,
    state: ['State', asLabel(suggestionStateLabels)],
  },
}
