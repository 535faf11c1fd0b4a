import {
  daysBetween,
  describeDaysLeft,
  hasPassed,
  type DateString,
  type WallClock,
} from '@deal-workspace/shared'
import type { ReactElement } from 'react'
import { Chip } from './ui'

const URGENT_WITHIN_DAYS = 3

interface DueChipProps {
  dueDate: DateString
  cutoffTime?: string | null
  now: WallClock
}

/** How long is left until an open date. */
export function DueChip({ dueDate, cutoffTime = null, now }: DueChipProps): ReactElement {
  const daysLeft = daysBetween(now.date, dueDate)
  if (hasPassed({ dueDate, cutoffTime }, now)) {
    return <Chip tone="bad" label={daysLeft === 0 ? 'Missed today' : describeDaysLeft(daysLeft)} />
  }
  return (
    <Chip
      tone={daysLeft <= URGENT_WITHIN_DAYS ? 'warning' : 'secondary'}
      label={describeDaysLeft(daysLeft)}
    />
  )
}
