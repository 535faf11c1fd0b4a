import { z } from 'zod'
import { idField, propertySchema, transactionSchema } from '../records'
import { typedAmount, typedText } from '../values'

const { shape } = propertySchema

export const propertyForm = z.object({
  address: typedText(shape.address, 'Enter the street address.'),
  city: typedText(shape.city),
  region: typedText(shape.region),
  postal: typedText(shape.postal),
  type: shape.type,
  listPriceCents: typedAmount(shape.listPriceCents),
  side: transactionSchema.shape.side,
  clientId: idField.nullable(),
})
export type PropertyInput = z.output<typeof propertyForm>

export const propertyDeletionForm = z.object({ typedAddress: z.string() })
