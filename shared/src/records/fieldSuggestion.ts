import { z } from 'zod'
import { dealRecordFields, idField, lineField, notesField } from './fields'
import { asLabel, keysOf, type RecordKind } from './kind'
import type { AgreedTerms } from './terms'

export const suggestionStateLabels = {
  proposed: 'Proposed',
  accepted: 'Accepted',
  rejected: 'Rejected',
}

/** The term that each target fills. */
export const termOfTarget = {
  'terms.price': 'priceCents',
  'terms.earnestMoney': 'earnestMoneyCents',
  'terms.financingType': 'financingType',
  'terms.loanAmount': 'loanAmountCents',
  'terms.concessions': 'concessionsCents',
  'terms.acceptanceDate': 'acceptanceDate',
  'terms.closingDate': 'closingDate',
  'terms.contingencies.inspection': 'inspectionDays',
  'terms.contingencies.financing': 'financingDays',
  'terms.contingencies.appraisal': 'appraisalDays',
  'terms.contingencies.sale': 'saleDays',
} as const satisfies Record<string, keyof AgreedTerms>

export const fieldSuggestionSchema = z.object({
  ...dealRecordFields,
  documentId: idField,
  page: z.int().min(1),
  label: lineField,
  /** As it would be typed: `412000`, `2025-03-13`, `10` or `conventional`. */
  value: lineField,
  target: z.enum(keysOf(termOfTarget)),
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
