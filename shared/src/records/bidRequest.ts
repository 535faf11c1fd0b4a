import { z } from 'zod'
import { dateField, dealRecordFields, idField, instantField, lineField } from './fields'
import { asDate, asInstant, type RecordKind } from './kind'

export const bidRequestSchema = z.object({
  ...dealRecordFields,
  title: lineField,
  findingIds: z.array(idField).min(1, 'Choose at least one finding.'),
  replyBy: dateField.nullable(),
  sentAt: instantField.nullable(),
  createdAt: instantField,
})
export type BidRequest = z.infer<typeof bidRequestSchema>

export const bidRequestKind: RecordKind<BidRequest> = {
  schema: bidRequestSchema,
  noun: 'bid request',
  plural: 'bid requests',
  section: 'bids',
  label: (request) => request.title,
  links: { findingIds: { to: 'finding', onDelete: 'refuse' } },
  fields: {
    title: 'Title',
    findingIds: 'Findings',
    replyBy: ['Reply by', asDate],
    sentAt: ['Sent', asInstant],
    createdAt: null,
  },
}
