import { z } from 'zod'
import { keysOf } from './kind'

export const countUnitLabels = {
  calendar: 'Calendar days',
  business: 'Business days',
  business_if_short: 'Business days when five or fewer',
  disclosure: 'Every day but Sundays and federal holidays',
}
export type CountUnit = keyof typeof countUnitLabels
export const countUnitField = z.enum(keysOf(countUnitLabels))

export const countRollLabels = {
  none: 'Stays',
  next: 'Next business day',
  previous: 'Previous business day',
}
export type CountRoll = keyof typeof countRollLabels
export const countRollField = z.enum(keysOf(countRollLabels))
