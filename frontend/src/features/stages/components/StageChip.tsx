import { stageLabels, type Stage } from '@deal-workspace/shared'
import type { ReactElement } from 'react'
import { Chip } from '@/components/ui'
import { stageTones } from '../stageTones'

export function StageChip({ stage }: { stage: Stage }): ReactElement {
  return <Chip label={stageLabels[stage]} tone={stageTones[stage]} />
}
