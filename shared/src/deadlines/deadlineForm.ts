import { z } from 'zod'
import { dateField, daysField, deadlineSchema, keysOf, type Deadline, type Deal } from '../records'
import {
  dateAsTyped,
  formatTime,
  typedDate,
  typedField,
  typedText,
  typedWholeNumber,
  type Country,
} from '../values'
import type { DeadlineInput } from './actions'
import { parseTime } from './parseTime'
import { currentPeriod } from './rules'
import type { Period } from './working'

export const timingLabels = { fixed: 'Fixed date', counted: 'Counted' }

export const directionLabels = {
  'after acceptance': 'After acceptance',
  'before closing': 'Before closing',
  'after closing': 'After closing',
  'before acceptance': 'Before acceptance',
}
export type Direction = keyof typeof directionLabels

export interface TypedDeadline extends Pick<Deadline, 'countUnit' | 'countRoll'> {
  title: string
  timing: keyof typeof timingLabels
  dueDate: string
  days: string
  direction: Direction
  cutoffTime: string
  reminderMinutes: number | null
}

const { title, cutoffTime, reminderMinutes, countUnit, countRoll } = deadlineSchema.shape

export const typedDays = typedWholeNumber(daysField)

export function directionOf({ anchor, offsetDays }: Period): Direction {
  return `${offsetDays < 0 ? 'before' : 'after'} ${anchor}`
}

export function offsetToward(
  direction: Direction,
  days: number,
): Pick<Period, 'anchor' | 'offsetDays'> {
  return {
    anchor: direction.endsWith('closing') ? 'closing' : 'acceptance',
    offsetDays: direction.startsWith('before') ? 0 - days : days,
  }
}

/** Only the fields of the chosen timing are checked. */
export function deadlineForm(country: Country): z.ZodType<DeadlineInput, TypedDeadline> {
  const common = z.object({
    title: typedText(title, 'Enter a title.'),
    dueDate: z.string(),
    days: z.string(),
    direction: z.enum(keysOf(directionLabels)),
    cutoffTime: typedField(cutoffTime, parseTime, 'Enter a time.'),
    countUnit,
    countRoll,
    reminderMinutes,
  })
  return z
    .discriminatedUnion('timing', [
      common.extend({ timing: z.literal('fixed'), dueDate: typedDate(dateField, country) }),
      common.extend({ timing: z.literal('counted'), days: typedDays }),
    ])
    .transform((typed) => ({
      title: typed.title,
      cutoffTime: typed.cutoffTime,
      reminderMinutes: typed.reminderMinutes,
      due:
        typed.timing === 'fixed'
          ? typed.dueDate
          : {
              ...offsetToward(typed.direction, typed.days),
              countUnit: typed.countUnit,
              countRoll: typed.countRoll,
            },
    }))
}

/** A deadline as its form shows it. Without one, a blank form. */
export function deadlineAsTyped(deal: Deal, deadline?: Deadline): TypedDeadline {
  const period = deadline && currentPeriod(deadline, deal)
  return {
    title: deadline?.title ?? '',
    timing: period && !deadline.isFixed && deadline.source !== 'closing' ? 'counted' : 'fixed',
    dueDate: dateAsTyped(deadline?.dueDate),
    days: period ? String(Math.abs(period.offsetDays)) : '',
    direction: period ? directionOf(period) : 'after acceptance',
    countUnit: deadline?.countUnit ?? null,
    countRoll: deadline?.countRoll ?? null,
    cutoffTime: deadline?.cutoffTime ? formatTime(deadline.cutoffTime) : '',
    reminderMinutes: deadline ? deadline.reminderMinutes : deal.workspace.defaultReminderMinutes,
  }
}
