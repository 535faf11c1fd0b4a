import { z } from 'zod'
import { idField, instantField, lineField, recordFields } from './fields'
import { asLabel, keysOf, type RecordKind } from './kind'

export const stageLabels = {
  offer: 'Offer',
  under_contract: 'Under Contract',
  inspection: 'Inspection',
  repairs: 'Repairs',
  walkthrough: 'Walkthrough',
  closing: 'Closing',
  closed: 'Closed',
  cancelled: 'Cancelled',
}
export type Stage = keyof typeof stageLabels

export const sideLabels = { buyer: 'Buyer', seller: 'Seller' }
export type Side = keyof typeof sideLabels

export const otherSide = (side: Side): Side => (side === 'buyer' ? 'seller' : 'buyer')

const stageField = z.enum(keysOf(stageLabels))

export const transactionSchema = z.object({
  ...recordFields,
  propertyId: idField,
  side: z.enum(keysOf(sideLabels)),
  stage: stageField,
  /** The stages that the deal has left, oldest first. Undo returns to the last. */
  earlierStages: z.array(stageField),
  cancelReason: lineField.nullable(),
  assignedUserId: idField.nullable(),
  createdAt: instantField,
  updatedAt: instantField,
})
export type Transaction = z.infer<typeof transactionSchema>

export const transactionKind: RecordKind<Transaction> = {
  schema: transactionSchema,
  noun: 'deal',
  plural: 'deals',
  section: 'overview',
  label: (transaction, { nameOf }) => nameOf('property', transaction.propertyId),
  links: { propertyId: { to: 'property', onDelete: 'remove' } },
  fields: {
    propertyId: 'Property',
    side: ['Side', asLabel(sideLabels)],
    stage: ['Stage', asLabel(stageLabels)],
    earlierStages: null,
    cancelReason: 'Reason for cancelling',
    assignedUserId: null,
    createdAt: null,
    updatedAt: null,
  },
}
