import { z } from 'zod'
import { countries, countryNames, formatDate } from '../values'
import { dateField, lineField, recordFields } from './fields'
import { asDate, asLabel, type RecordKind } from './kind'

/** A holiday that the workspace added or, with `isHoliday` off, one that it took out of the table. */
export const holidayOverrideSchema = z.object({
  ...recordFields,
  /** Removing Columbus Day must not remove Canada's Thanksgiving, which shares its date. */
  country: z.enum(countries),
  date: dateField,
  name: lineField,
  isHoliday: z.boolean(),
})
export type HolidayOverride = z.infer<typeof holidayOverrideSchema>

export const holidayOverrideKind: RecordKind<HolidayOverride> = {
  schema: holidayOverrideSchema,
  noun: 'holiday change',
  plural: 'holiday changes',
  section: 'deadlines',
  label: (holiday) => `${holiday.name}, ${formatDate(holiday.date)}`,
  fields: {
    country: ['Country', asLabel(countryNames)],
    date: ['Date', asDate],
    name: 'Name',
    isHoliday: 'Counts as a holiday',
  },
}
