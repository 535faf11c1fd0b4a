import { z } from 'zod'
import { agreedTermsSchema, blankTerms, keysOf, type AgreedTerms } from '../records'
import {
  amountAsTyped,
  dateAsTyped,
  typedAmount,
  typedDate,
  typedField,
  typedWholeNumber,
  type Country,
} from '../values'
import { downPaymentPct, parsePercent } from './downPayment'

export type TypedTerms = Record<
  Exclude<keyof AgreedTerms, 'financingType'> | 'downPaymentPct',
  string
> &
  Pick<AgreedTerms, 'financingType'>

type TermFields = { [Field in keyof AgreedTerms]: z.ZodType<AgreedTerms[Field], TypedTerms[Field]> }

/** How each term is read from typed text, wherever it is typed. */
export function termFields(country: Country): TermFields {
  const { shape } = agreedTermsSchema
  return {
    priceCents: typedAmount(shape.priceCents),
    earnestMoneyCents: typedAmount(shape.earnestMoneyCents),
    financingType: shape.financingType,
    loanAmountCents: typedAmount(shape.loanAmountCents),
    concessionsCents: typedAmount(shape.concessionsCents),
    acceptanceDate: typedDate(shape.acceptanceDate, country),
    closingDate: typedDate(shape.closingDate, country),
    inspectionDays: typedWholeNumber(shape.inspectionDays),
    financingDays: typedWholeNumber(shape.financingDays),
    appraisalDays: typedWholeNumber(shape.appraisalDays),
    saleDays: typedWholeNumber(shape.saleDays),
  }
}

export function termsForm(country: Country): z.ZodType<AgreedTerms, TypedTerms> {
  return z
    .object({
      ...termFields(country),
      downPaymentPct: typedField(z.number().nullable(), parsePercent, ''),
    })
    .refine((terms) => terms.downPaymentPct === null || Boolean(terms.priceCents), {
      path: ['downPaymentPct'],
      message: 'A down payment needs a price.',
    })
    .transform(({ downPaymentPct: derived, ...terms }) => terms)
}

export function downPaymentAsTyped({ priceCents, loanAmountCents }: AgreedTerms): string {
  return downPaymentPct(priceCents, loanAmountCents)?.toFixed(1) ?? ''
}

export function termsAsTyped(terms: AgreedTerms): TypedTerms {
  return {
    priceCents: amountAsTyped(terms.priceCents),
    earnestMoneyCents: amountAsTyped(terms.earnestMoneyCents),
    financingType: terms.financingType,
    loanAmountCents: amountAsTyped(terms.loanAmountCents),
    downPaymentPct: downPaymentAsTyped(terms),
    concessionsCents: amountAsTyped(terms.concessionsCents),
    acceptanceDate: dateAsTyped(terms.acceptanceDate),
    closingDate: dateAsTyped(terms.closingDate),
    inspectionDays: String(terms.inspectionDays ?? ''),
    financingDays: String(terms.financingDays ?? ''),
    appraisalDays: String(terms.appraisalDays ?? ''),
    saleDays: String(terms.saleDays ?? ''),
  }
}

/** The terms as far as a half-typed form can be read. The rest is blank. */
export function termsSoFar(typed: Partial<TypedTerms>, country: Country): AgreedTerms {
  const fields = termFields(country)
  return Object.fromEntries(
    keysOf(blankTerms).map((name) => [name, fields[name].safeParse(typed[name]).data ?? null]),
  ) as AgreedTerms
}
