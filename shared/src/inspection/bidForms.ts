import { z } from 'zod'
import { bidRequestSchema, bidSchema, idField, type BidRequest } from '../records'
import { typedAmount, typedDate, typedText, typedWholeNumber, type Country } from '../values'

export type BidRequestInput = Pick<BidRequest, 'findingIds' | 'replyBy'> & {
  /** Null names the request after its findings. */
  title: string | null
  contractorIds: string[]
}

export type TypedBidRequest = Omit<BidRequestInput, 'title' | 'replyBy'> &
  Record<'title' | 'replyBy', string>

export function bidRequestForm(country: Country): z.ZodType<BidRequestInput, TypedBidRequest> {
  const { shape } = bidRequestSchema
  return z.object({
    title: typedText(shape.title.nullable()),
    findingIds: shape.findingIds,
    contractorIds: z.array(idField),
    replyBy: typedDate(shape.replyBy, country),
  })
}

const { shape } = bidSchema

export const bidForm = z.object({
  contractorId: z.string().nullable().pipe(z.uuid('Choose the contractor.')),
  amountCents: typedAmount(shape.amountCents),
  durationDays: typedWholeNumber(shape.durationDays),
  notes: typedText(shape.notes),
  documentId: shape.documentId,
  findingIds: shape.findingIds,
})
export type BidInput = z.output<typeof bidForm>
