import type { Stage } from '@deal-workspace/shared'
import type { Tone } from '@/theme'

export const stageTones: Record<Stage, Tone> = {
  offer: 'accent',
  under_contract: 'violet',
  inspection: 'pink',
  repairs: 'lime',
  walkthrough: 'cyan',
  closing: 'orange',
  closed: 'good',
  cancelled: 'secondary',
}
