import type { ChainLink } from '@deal-workspace/shared'
import type { Tone } from '@/theme'

export const chainTones: Record<ChainLink['state'], Tone> = {
  unsent: 'warning',
  left: 'warning',
  waiting: 'accent',
  done: 'good',
}
