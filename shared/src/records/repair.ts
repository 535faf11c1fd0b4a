import { z } from 'zod'
import { dateField, dealRecordFields, idField, instantField, lineField, notesField } from './fields'
import { asDate, asInstant, asLabel, keysOf, type RecordKind } from './kind'
import { sideLabels } from './transaction'

export const repairStatusLabels = {
  pending: 'Pending',
  scheduled: 'Scheduled',
  in_progress: 'In progress',
  complete: 'Complete',
}
export type RepairStatus = keyof typeof repairStatusLabels

export const repairSchema = z.object({
  ...dealRecordFields,
  title: lineField,
  /** Null for a repair that the seller arranges. */
  bidId: idField.nullable(),
  findingIds: z.array(idField).min(1, 'Choose at least one finding.'),
  scheduledDate: dateField.nullable(),
  status: z.enum(keysOf(repairStatusLabels)),
  payer: z.enum(keysOf(sideLabels)),
  notes: notesField.nullable(),
  completedAt: instantField.nullable(),
  createdAt: instantField,
})
export type Repair = z.infer<typeof repairSchema>

export const repairKind: RecordKind<Repair> = {
  schema: repairSchema,
  noun: 'repair',
  plural: 'repairs',
  section: 'repairs',
  label: (repair) => repair.title,
  links: {
    bidId: { to: 'bid', onDelete: 'refuse' },
    findingIds: { to: 'finding', onDelete: 'refuse' },
  },
  fields: {
    title: 'Title',
    bidId: 'Contractor',
    findingIds: 'Findings',
    scheduledDate: ['Scheduled', asDate],
    status: ['Status', asLabel(repairStatusLabels)],
    payer: ['Paid by', asLabel(sideLabels)],
    notes: 'Notes',
    completedAt: ['Completed', asInstant],
    createdAt: null,
  },
}
