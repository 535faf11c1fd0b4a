import type { Deadline, Standing, WallClock } from '@deal-workspace/shared'
import type { ReactElement, ReactNode } from 'react'
import { DueChip } from '@/components/DueChip'
import { Chip, Inline } from '@/components/ui'
import { PendingSync } from '@/features/sync'
import { space } from '@/theme'
import { DayOffChips } from './DayOffChips'

interface DeadlineChipsProps {
  deadline: Deadline
  standing: Standing
  now: WallClock
  /** Shares the chips' line, ahead of them. */
  children?: ReactNode
}

export function DeadlineChips({
  deadline,
  standing,
  now,
  children,
}: DeadlineChipsProps): ReactElement {
  const { dueDate, cutoffTime } = deadline
  const isLive = standing === 'missed' || standing === 'upcoming'
  return (
    <Inline wrap gap="xs" style={{ paddingVertical: space.xs, columnGap: space.sm }}>
      {children}
      {standing === 'done' && <Chip tone="good" label="Done" />}
      {standing === 'waived' && <Chip label="Waived" />}
      {dueDate && isLive && <DueChip dueDate={dueDate} cutoffTime={cutoffTime} now={now} />}
      {dueDate && <DayOffChips date={dueDate} />}
      <PendingSync id={deadline.id} />
    </Inline>
  )
}
