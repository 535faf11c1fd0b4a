import { z } from 'zod'
import { formatDate } from '../values'
import { dateField, lineField, recordFields } from './fields'
import { asDate, type RecordKind } from './kind'

/** A holiday that the workspace added or, with `observed` off, one that it took out of the table. */
export const holidayOverrideSchema = z.object({
  ...recordFields,
  date: dateField,
  name: lineField,
  observed: z.boolean(),
})
export type HolidayOverride = z.infer<typeof holidayOverrideSchema>

export const holidayOverrideKind: RecordKind<HolidayOverride> = {
  schema: holidayOverrideSchema,
  noun: 'holiday change',
  plural: 'holiday changes',
  section: 'deadlines',
  label: (holiday) => `${holiday.name}, ${formatDate(holiday.date)}`,
  fields: { date: ['Date', asDate], name: 'Name', observed: 'Counts as a holiday' },
}
