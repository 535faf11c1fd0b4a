import { z } from 'zod'
import {
  centsField,
  daysField,
  dealRecordFields,
  idField,
  instantField,
  notesField,
} from './fields'
import { asLabel, asMoney, keysOf, type RecordKind } from './kind'

export const bidStatusLabels = { received: 'Received', approved: 'Approved', rejected: 'Rejected' }

export const bidSchema = z.object({
  ...dealRecordFields,
  bidRequestId: idField,
  contractorId: idField,
  amountCents: centsField,
  durationDays: daysField,
  notes: notesField.nullable(),
  documentId: idField.nullable(),
  findingIds: z.array(idField).min(1, 'A bid covers at least one finding.'),
  status: z.enum(keysOf(bidStatusLabels)),
  createdAt: instantField,
})
export type Bid = z.infer<typeof bidSchema>

export const bidKind: RecordKind<Bid> = {
  schema: bidSchema,
  noun: 'bid',
  plural: 'bids',
  section: 'bids',
  label: (bid, { nameOf }) => nameOf('person', bid.contractorId),
  links: {
    bidRequestId: { to: 'bidRequest', onDelete: 'remove' },
    contractorId: { to: 'person', onDelete: 'refuse' },
    documentId: { to: 'document', onDelete: 'clear' },
    findingIds: { to: 'finding', onDelete: 'refuse' },
  },
  fields: {
    bidRequestId: 'Request',
    contractorId: 'Contractor',
    amountCents: ['Amount', asMoney],
    durationDays: 'Days',
    notes: 'Notes',
    documentId: 'Quote',
    findingIds: 'Covers',
    status: ['Status', asLabel(bidStatusLabels)],
    createdAt: null,
  },
}
