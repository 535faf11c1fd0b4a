import { z } from 'zod'
import { centsField, lineField, recordFields } from './fields'
import { asLabel, asMoney, keysOf, type RecordKind } from './kind'

export const propertyTypeLabels = {
  single: 'Single family',
  condo: 'Condo',
  multi: 'Multi-family',
  land: 'Land',
}

export const propertySchema = z.object({
  ...recordFields,
  address: lineField,
  city: lineField.nullable(),
  region: lineField.nullable(),
  postal: lineField.nullable(),
  type: z.enum(keysOf(propertyTypeLabels)),
  listPriceCents: centsField.nullable(),
})
export type Property = z.infer<typeof propertySchema>

/** "Austin, TX 78757", or whatever part of it is known. */
export function localityOf({ city, region, postal }: Property): string {
  return [city, [region, postal].filter(Boolean).join(' ')].filter(Boolean).join(', ')
}

export const propertyKind: RecordKind<Property> = {
  schema: propertySchema,
  noun: 'property',
  plural: 'properties',
  section: 'overview',
  label: (property) => property.address,
  fields: {
    address: 'Address',
    city: 'City',
    region: 'State or region',
    postal: 'Postal code',
    type: ['Type', asLabel(propertyTypeLabels)],
    listPriceCents: ['List price', asMoney],
  },
}
