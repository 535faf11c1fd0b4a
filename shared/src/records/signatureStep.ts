import { z } from 'zod'
import { dealRecordFields, idField, instantField } from './fields'
import { asInstant, asLabel, keysOf, type RecordKind } from './kind'

export const signatureStatusLabels = {
  pending: 'Pending',
  sent: 'Sent',
  signed: 'Signed',
  declined: 'Declined',
}

export const signatureStepSchema = z.object({
  ...dealRecordFields,
  documentId: idField,
  personId: idField,
  position: z.int().min(1),
  status: z.enum(keysOf(signatureStatusLabels)),
  at: instantField.nullable(),
})
export type SignatureStep = z.infer<typeof signatureStepSchema>

export const signatureStepKind: RecordKind<SignatureStep> = {
  schema: signatureStepSchema,
  noun: 'signer',
  plural: 'signers',
  section: 'documents',
  label: (step, { nameOf }) =>
    `${nameOf('person', step.personId)} on ${nameOf('document', step.documentId)}`,
  links: {
    documentId: { to: 'document', onDelete: 'remove' },
    personId: { to: 'person', onDelete: 'refuse' },
  },
  fields: {
    documentId: null,
    personId: null,
    position: 'Order',
    status: ['Status', asLabel(signatureStatusLabels)],
    at: ['Time', asInstant],
  },
}
