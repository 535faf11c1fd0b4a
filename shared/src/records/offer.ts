import { z } from 'zod'
import { dateField, dealRecordFields, idField, instantField, notesField } from './fields'
import { asDate, asLabel, keysOf, type RecordKind } from './kind'
import { agreedTermsSchema } from './terms'
import { sideLabels } from './transaction'

export const offerKindLabels = { offer: 'Offer', counter: 'Counter', amendment: 'Amendment' }
export type OfferKind = keyof typeof offerKindLabels
export const offerStatusLabels = {
  proposed: 'Proposed',
  accepted: 'Accepted',
  declined: 'Declined',
  withdrawn: 'Withdrawn',
}

export const offerSchema = z.object({
  ...dealRecordFields,
  kind: z.enum(keysOf(offerKindLabels)),
  madeBy: z.enum(keysOf(sideLabels)),
  status: z.enum(keysOf(offerStatusLabels)),
  /** The terms that it changes, with their new values. */
  proposed: agreedTermsSchema.partial(),
  /** The values that those terms had before it. */
  replaced: agreedTermsSchema.partial(),
  /** How much of the inspection credits it adds to the concessions. Null on any other offer. */
  creditsCents: z.int().nullable(),
  expiresOn: dateField.nullable(),
  documentId: idField.nullable(),
  notes: notesField.nullable(),
  createdAt: instantField,
})
export type Offer = z.infer<typeof offerSchema>

export const offerKind: RecordKind<Offer> = {
  schema: offerSchema,
  noun: 'offer',
  plural: 'offers',
  section: 'terms',
  label: (offer) => `${sideLabels[offer.madeBy]}'s ${offer.kind}`,
  links: { documentId: { to: 'document', onDelete: 'clear' } },
  fields: {
    kind: null,
    madeBy: ['Made by', asLabel(sideLabels)],
    status: ['Status', asLabel(offerStatusLabels)],
    proposed: null,
    replaced: null,
    creditsCents: null,
    expiresOn: ['Expires', asDate],
    documentId: 'Document',
    notes: 'Notes',
    createdAt: null,
  },
}
