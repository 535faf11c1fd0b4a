import { z } from 'zod'
import { phoneParts } from '../values'
import { lineField, recordFields } from './fields'
import { asLabel, keysOf, type RecordKind } from './kind'

export const personRoleLabels = {
  buyer: 'Buyer',
  seller: 'Seller',
  agent: 'Agent',
  lender: 'Lender',
  inspector: 'Inspector',
  contractor: 'Contractor',
  title: 'Title',
  attorney: 'Attorney',
  other: 'Other',
}
export type PersonRole = keyof typeof personRoleLabels

export const personSchema = z.object({
  ...recordFields,
  name: lineField,
  role: z.enum(keysOf(personRoleLabels)),
  company: lineField.nullable(),
  email: lineField
    .regex(/^[^\s@]+@[^\s@.]+(\.[^\s@.]+)+$/, 'Enter an email address, such as dana@example.com.')
    .nullable(),
  phone: lineField
    .refine(
      (phone) => phoneParts(phone).digits.length >= 7,
      'A phone number has at least 7 digits.',
    )
    .refine(
      (phone) => phoneParts(phone).digits.length <= 15,
      'Enter one phone number, of at most 15 digits.',
    )
    .nullable(),
})
export type Person = z.infer<typeof personSchema>

export const personKind: RecordKind<Person> = {
  schema: personSchema,
  noun: 'person',
  plural: 'people',
  section: 'overview',
  label: (person) => person.name,
  fields: {
    name: 'Name',
    role: ['Role', asLabel(personRoleLabels)],
    company: 'Company',
    email: 'Email',
    phone: 'Phone',
  },
}
