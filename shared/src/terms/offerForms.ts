import { z } from 'zod'
import { agreedTermsSchema, offerSchema, type AgreedTerms, type Offer } from '../records'
import { dateAsTyped, typedDate, typedText, type Country, type DateString } from '../values'
import { termsForm, type TypedTerms } from './form'
import type { OfferDetails } from './offerActions'

export type TypedOfferDetails = Pick<Offer, 'madeBy' | 'documentId'> &
  Record<'expiresOn' | 'notes', string>

export function offerDetailsForm(country: Country): z.ZodType<OfferDetails, TypedOfferDetails> {
  const { shape } = offerSchema
  return z.object({
    madeBy: shape.madeBy,
    expiresOn: typedDate(shape.expiresOn, country),
    documentId: shape.documentId,
    notes: typedText(shape.notes),
  })
}

export function offerDetailsAsTyped(
  details: Pick<Offer, 'madeBy'> & Partial<OfferDetails>,
): TypedOfferDetails {
  return {
    madeBy: details.madeBy,
    expiresOn: dateAsTyped(details.expiresOn),
    documentId: details.documentId ?? null,
    notes: details.notes ?? '',
  }
}

export function offerForm(
  country: Country,
): z.ZodType<AgreedTerms & OfferDetails, TypedTerms & TypedOfferDetails> {
  return z.intersection(termsForm(country), offerDetailsForm(country))
}

export function acceptanceForm(
  country: Country,
): z.ZodType<{ acceptanceDate: DateString }, { acceptanceDate: string }> {
  return z.object({
    acceptanceDate: typedDate(agreedTermsSchema.shape.acceptanceDate.unwrap(), country),
  })
}
