import type { DocumentStatus, Holdup, SignatureStep } from '@deal-workspace/shared'
import type { Tone } from '@/theme'

export const documentTones: Record<DocumentStatus, Tone> = {
  draft: 'secondary',
  sent: 'accent',
  partially_signed: 'warning',
  signed: 'good',
  void: 'bad',
}

export const signerTones: Record<SignatureStep['status'], Tone> = {
  pending: 'secondary',
  sent: 'accent',
  signed: 'good',
  declined: 'bad',
}

export const holdupTones: Record<Holdup['kind'], Tone> = {
  declined: 'bad',
  waiting: 'warning',
  unsent: 'secondary',
}
