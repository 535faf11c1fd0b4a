import fc from 'fast-check'
import { expect, it } from 'vitest'
import { z } from 'zod'
import {
  brandColorsForm,
  countries,
  deadlineSchema,
  findingForm,
  personForm,
  suggestFields,
  termFields,
  typedField,
} from '..'
import { parseTime } from '../deadlines/parseTime'
import { parsePercent } from '../terms/downPayment'

const { financingType, ...typedTerms } = termFields('US')
const { role, ...typedPerson } = personForm.shape
const fields = Object.entries<z.ZodType>({
  ...typedTerms,
  ...typedPerson,
  ...Object.fromEntries(countries.map((code) => [`date in ${code}`, termFields(code).closingDate])),
  notes: findingForm.shape.notes,
  page: findingForm.shape.page,
  colour: brandColorsForm.shape.primaryColor,
  time: typedField(deadlineSchema.shape.cutoffTime, parseTime, 'Enter a time.'),
  percent: typedField(z.number().nullable(), parsePercent, ''),
})

const fragment = fc.oneof(
  fc.constantFrom(...' #$%(+,-./:<@_\n\0', 'k', 'x', 'pm', 'Mar ', ' days', 'Price: $', '\ud83d'),
  fc.nat(2100).map(String),
  fc.string({ unit: 'binary', minLength: 1, maxLength: 3 }),
)
const junk = fc.array(fragment, { minLength: 1, maxLength: 8 }).map((parts) => parts.join(''))

/** A run of one short piece is what makes a careless pattern take minutes. */
const hugePaste = fc
  .tuple(fragment, junk)
  .map(([piece, ending]) => `a${piece.repeat(200_000 / piece.length)}${ending}a`)

it.each(fields)('%s: any text gives a value or a sentence to show', (_, field) => {
  fc.assert(
    fc.property(junk, (text) => {
      const { data, error } = field.safeParse(text)
      if (error) expect(error.issues[0]?.message).toMatch(/^[A-Z"].*\.$/s)
      else expect([undefined, NaN, Infinity]).not.toContain(data)
    }),
    { seed: 8, numRuns: 500 },
  )
})

it.each(fields)('%s: a huge paste is refused', (_, field) => {
  const examples: [string][] = [[`a${'#'.repeat(500_000)}a`]]
  fc.assert(
    fc.property(hugePaste, (text) => {
      expect(field.safeParse(text).error?.issues[0]?.message).toMatch(/^.{10,200}$/)
    }),
    { seed: 8, numRuns: 15, examples, endOnFailure: true },
  )
})

it('finds no more than one suggestion per term in a huge page', () => {
  fc.assert(
    fc.property(hugePaste, (page) => {
      const targets = suggestFields([page]).map(({ target }) => target)
      expect(new Set(targets).size).toBe(targets.length)
    }),
    { seed: 8, numRuns: 15, endOnFailure: true },
  )
})
