import { z } from 'zod'
import { centsField, findingSchema } from '../records'
import { typedAmount, typedField, typedText, unclear, understood, type Parsed } from '../values'

const { shape } = findingSchema

/** "14", "p. 14" or "page 14". */
function parsePage(text: string): Parsed<number> {
  const digits = /^(?:p|pg|page)?\.? ?(\d{1,6})$/i.exec(text)?.[1]
  return digits ? understood(Number(digits)) : unclear('Enter one page number, such as 14.')
}

export const findingForm = z.object({
  title: typedText(shape.title, 'Say what the inspector found.'),
  severity: shape.severity,
  location: typedText(shape.location),
  notes: typedText(shape.notes),
  documentId: shape.documentId,
  page: typedField(shape.page, parsePage, 'Enter a page.'),
})
export type FindingInput = z.output<typeof findingForm>

export const creditForm = z.object({ creditCents: typedAmount(centsField) })
