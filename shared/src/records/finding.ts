import { z } from 'zod'
import {
  centsField,
  dealRecordFields,
  idField,
  instantField,
  lineField,
  notesField,
} from './fields'
import { asLabel, asMoney, keysOf, type RecordKind } from './kind'

export const severityLabels = { safety: 'Safety', major: 'Major', minor: 'Minor' }
export type Severity = keyof typeof severityLabels

export const findingOutcomeLabels = {
  open: 'Open',
  repair_requested: 'Repair requested',
  credit: 'Credit',
  as_is: 'Accepted as is',
  declined: 'Declined',
}
export type FindingOutcome = keyof typeof findingOutcomeLabels

export const findingSchema = z.object({
  ...dealRecordFields,
  title: lineField,
  severity: z.enum(keysOf(severityLabels)),
  location: lineField.nullable(),
  notes: notesField.nullable(),
  documentId: idField.nullable(),
  page: z.int().min(1, 'Pages start at 1.').nullable(),
  outcome: z.enum(keysOf(findingOutcomeLabels)),
  creditCents: centsField.nullable(),
  createdAt: instantField,
})
export type Finding = z.infer<typeof findingSchema>

export const findingKind: RecordKind<Finding> = {
  schema: findingSchema,
  noun: 'finding',
  plural: 'findings',
  section: 'inspection',
  label: (finding) => finding.title,
  links: { documentId: { to: 'document', onDelete: 'clear', clearsToo: ['page'] } },
  fields: {
    title: 'Title',
    severity: ['Severity', asLabel(severityLabels)],
    location: 'Location',
    notes: 'Notes',
    documentId: 'Document',
    page: 'Page',
    outcome: ['Outcome', asLabel(findingOutcomeLabels)],
    creditCents: ['Credit', asMoney],
    createdAt: null,
  },
}
