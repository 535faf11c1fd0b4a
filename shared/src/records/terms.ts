import { z } from 'zod'
import { countOf } from '../values'
import { countRollField, countRollLabels, countUnitField, countUnitLabels } from './counting'
import { centsField, dateField, daysField, dealRecordFields } from './fields'
import { asDate, asLabel, asMoney, keysOf, type RecordKind } from './kind'

export const financingTypeLabels = {
  cash: 'Cash',
  conventional: 'Conventional',
  fha: 'FHA',
  va: 'VA',
  other: 'Other',
}
export type FinancingType = keyof typeof financingTypeLabels

export const contingencyLabels = {
  inspection: 'Inspection',
  financing: 'Financing',
  appraisal: 'Appraisal',
  sale: 'Sale',
}
/** A contingency's period is the Terms field `<type>Days`, and null where the deal has none. */
export type Contingency = keyof typeof contingencyLabels

/** What the parties agree on. The down payment is derived from the price and the loan. */
export const agreedTermsSchema = z.object({
  priceCents: centsField.nullable(),
  earnestMoneyCents: centsField.nullable(),
  financingType: z.enum(keysOf(financingTypeLabels)).nullable(),
  loanAmountCents: centsField.nullable(),
  concessionsCents: centsField.nullable(),
  acceptanceDate: dateField.nullable(),
  closingDate: dateField.nullable(),
  inspectionDays: daysField.nullable(),
  financingDays: daysField.nullable(),
  appraisalDays: daysField.nullable(),
  saleDays: daysField.nullable(),
})
export type AgreedTerms = z.infer<typeof agreedTermsSchema>

export const blankTerms: AgreedTerms = {
  priceCents: null,
  earnestMoneyCents: null,
  financingType: null,
  loanAmountCents: null,
  concessionsCents: null,
  acceptanceDate: null,
  closingDate: null,
  inspectionDays: null,
  financingDays: null,
  appraisalDays: null,
  saleDays: null,
}

export const termsSchema = agreedTermsSchema.extend({
  ...dealRecordFields,
  countUnit: countUnitField,
  countRoll: countRollField,
})
export type Terms = z.infer<typeof termsSchema>

const asDays = (days: number): string => countOf(days, 'day')

export const termsKind: RecordKind<Terms> = {
  schema: termsSchema,
  noun: 'terms',
  plural: 'terms',
  section: 'terms',
  label: () => '',
  fields: {
    priceCents: ['Price', asMoney],
    earnestMoneyCents: ['Earnest money', asMoney],
    financingType: ['Financing', asLabel(financingTypeLabels)],
    loanAmountCents: ['Loan amount', asMoney],
    concessionsCents: ['Seller concessions', asMoney],
    acceptanceDate: ['Acceptance date', asDate],
    closingDate: ['Closing date', asDate],
    inspectionDays: ['Inspection contingency', asDays],
    financingDays: ['Financing contingency', asDays],
    appraisalDays: ['Appraisal contingency', asDays],
    saleDays: ['Sale contingency', asDays],
    countUnit: ['Counting', asLabel(countUnitLabels)],
    countRoll: ['On a weekend or holiday', asLabel(countRollLabels)],
  },
}
