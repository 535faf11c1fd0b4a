import type { ChainLink } from '@deal-workspace/shared'
import type { Tone } from '@/theme'

export const chainTones: Record<ChainLink['state'], Tone> = {
  stalled: 'warning',
  waiting: 'accent',
  done: 'good',
}
