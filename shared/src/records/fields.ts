import { z } from 'zod'
import { EARLIEST_YEAR, LATEST_YEAR, MAX_AMOUNT_CENTS } from '../values'

export const MAX_LINE_LENGTH = 200
export const MAX_NOTES_LENGTH = 5000

export const idField = z.uuid()
export const instantField = z.iso.datetime()

export const dateField = z.iso
  .date('Enter a real date.')
  .refine(
    (date) => date >= `${EARLIEST_YEAR}` && date <= `${LATEST_YEAR}-12-31`,
    `The year must be between ${EARLIEST_YEAR} and ${LATEST_YEAR}.`,
  )

export const centsField = z
  .number()
  .min(0, 'An amount cannot be negative.')
  .max(MAX_AMOUNT_CENTS, 'An amount can be at most 100,000,000.')
  .int()

export const daysField = z.int().min(0, 'Enter 0 to 365 days.').max(365, 'Enter 0 to 365 days.')

export const lineField = z
  .string()
  .trim()
  .min(1, 'Fill this in.')
  // Stops here, so that no later check reads a huge paste.
  .max(MAX_LINE_LENGTH, { error: `Use at most ${MAX_LINE_LENGTH} characters.`, abort: true })

export const notesField = z
  .string()
  .trim()
  .max(MAX_NOTES_LENGTH, `Use at most ${MAX_NOTES_LENGTH} characters.`)

/** A stored file's SHA-256 and extension. */
export const fileKeyField = z.string().regex(/^[0-9a-f]{64}\.[a-z0-9]{1,8}$/)

export const recordFields = { id: idField, version: z.int().min(1) }
export const dealRecordFields = { ...recordFields, transactionId: idField }
