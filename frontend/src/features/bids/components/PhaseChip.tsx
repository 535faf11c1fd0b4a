import type { RequestPhase } from '@deal-workspace/shared'
import type { ReactElement } from 'react'
import { Chip, type ChipProps } from '@/components/ui'

const chips: Record<RequestPhase, ChipProps> = {
  unsent: { label: 'Not sent', tone: 'warning' },
  waiting: { label: 'Waiting' },
  overdue: { label: 'Overdue', tone: 'bad' },
  deciding: { label: 'All replied', tone: 'accent' },
  approved: { label: 'Decided', tone: 'good' },
}

export function PhaseChip({ phase }: { phase: RequestPhase }): ReactElement {
  return <Chip {...chips[phase]} />
}
