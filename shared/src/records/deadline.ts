import { z } from 'zod'
import { countOf, formatTime } from '../values'
import { countRollField, countRollLabels, countUnitField, countUnitLabels } from './counting'
import { dateField, dealRecordFields, instantField, lineField } from './fields'
import { asDate, asLabel, keysOf, type RecordKind } from './kind'

export const MINUTES_PER_DAY = 24 * 60

/** Missed is derived from the date, so it is never stored. */
export const deadlineStatusLabels = { open: 'Open', done: 'Done', waived: 'Waived' }
export const anchorLabels = { acceptance: 'Acceptance', closing: 'Closing' }
export type Anchor = keyof typeof anchorLabels

export const reminderMinutesField = z
  .int()
  .min(0, 'A reminder cannot come after its deadline.')
  .max(365 * MINUTES_PER_DAY, 'A reminder can be at most 365 days early.')

export function wordReminderOffset(minutes: number): string {
  if (minutes === 0) return 'On the day'
  if (minutes % MINUTES_PER_DAY === 0) return `${countOf(minutes / MINUTES_PER_DAY, 'day')} before`
  return `${minutes % 60 === 0 ? countOf(minutes / 60, 'hour') : countOf(minutes, 'minute')} before`
}

export const deadlineSchema = z.object({
  ...dealRecordFields,
  title: lineField,
  /** What generated it: a contingency, "closing" or a usual milestone. Null for the user's own. */
  source: lineField.nullable(),
  /** Null while the date that it counts from is blank. */
  dueDate: dateField.nullable(),
  /** The date was typed, so nothing moves it. Any count below is kept for going back to. */
  isFixed: z.boolean(),
  /** Null where there is nothing to count from. */
  anchor: z.enum(keysOf(anchorLabels)).nullable(),
  /** Negative for "before". */
  offsetDays: z.int().min(-365, 'Enter 0 to 365 days.').max(365, 'Enter 0 to 365 days.').nullable(),
  /** Null follows the deal's counting. */
  countUnit: countUnitField.nullable(),
  countRoll: countRollField.nullable(),
  cutoffTime: z.iso.time({ precision: -1 }).nullable(),
  status: z.enum(keysOf(deadlineStatusLabels)),
  /** Null for no reminder. */
  reminderMinutes: reminderMinutesField.nullable(),
  /** When the date or the offset last changed, which tells a reminder set too late from one that rang. */
  reminderSetAt: instantField,
})
export type Deadline = z.infer<typeof deadlineSchema>

export const deadlineKind: RecordKind<Deadline> = {
  schema: deadlineSchema,
  noun: 'deadline',
  plural: 'deadlines',
  section: 'deadlines',
  label: (deadline) => deadline.title,
  fields: {
    title: 'Title',
    source: null,
    dueDate: ['Due', asDate],
    isFixed: ['Date', (isFixed) => (isFixed ? 'Fixed' : 'Counted')],
    anchor: ['Counts from', asLabel(anchorLabels)],
    offsetDays: [
      'Period',
      (days) => `${countOf(Math.abs(days), 'day')} ${days < 0 ? 'before' : 'after'}`,
    ],
    countUnit: ['Counting', asLabel(countUnitLabels)],
    countRoll: ['On a weekend or holiday', asLabel(countRollLabels)],
    cutoffTime: ['Cutoff', formatTime],
    status: ['Status', asLabel(deadlineStatusLabels)],
    reminderMinutes: ['Reminder', wordReminderOffset],
    reminderSetAt: null,
  },
}
