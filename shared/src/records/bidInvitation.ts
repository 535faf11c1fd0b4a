import { z } from 'zod'
import { dealRecordFields, idField } from './fields'
import type { RecordKind } from './kind'

/** One contractor whom a bid request goes to. */
export const bidInvitationSchema = z.object({
  ...dealRecordFields,
  bidRequestId: idField,
  contractorId: idField,
})
export type BidInvitation = z.infer<typeof bidInvitationSchema>

export const bidInvitationKind: RecordKind<BidInvitation> = {
  schema: bidInvitationSchema,
  noun: 'invited contractor',
  plural: 'invited contractors',
  section: 'bids',
  label: (invitation, { nameOf }) => nameOf('person', invitation.contractorId),
  links: {
    bidRequestId: { to: 'bidRequest', onDelete: 'remove' },
    contractorId: { to: 'person', onDelete: 'refuse' },
  },
  fields: { bidRequestId: 'Request', contractorId: 'Contractor' },
}
