import { repairStatusLabels, type RepairStatus } from '@deal-workspace/shared'
import type { ReactElement } from 'react'
import { Chip } from '@/components/ui'
import type { Tone } from '@/theme'

const tones: Record<RepairStatus, Tone> = {
  pending: 'secondary',
  scheduled: 'accent',
  in_progress: 'violet',
  complete: 'good',
}

export function RepairStatusChip({ status }: { status: RepairStatus }): ReactElement {
  return <Chip tone={tones[status]} label={repairStatusLabels[status]} />
}
