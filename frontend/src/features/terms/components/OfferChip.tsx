import {
  formatDate,
  hasExpired,
  offerStatusLabels,
  type DateString,
  type Offer,
} from '@deal-workspace/shared'
import type { ReactElement } from 'react'
import { Chip } from '@/components/ui'
import type { Tone } from '@/theme'

const statusTones: Record<Offer['status'], Tone> = {
  proposed: 'accent',
  accepted: 'good',
  declined: 'secondary',
  withdrawn: 'secondary',
}

export function OfferChip({ offer, today }: { offer: Offer; today: DateString }): ReactElement {
  const { status, expiresOn } = offer
  if (hasExpired(offer, today)) return <Chip label="Proposed, expired" tone="warning" />
  const until = status === 'proposed' && expiresOn ? ` until ${formatDate(expiresOn, 'short')}` : ''
  return <Chip label={`${offerStatusLabels[status]}${until}`} tone={statusTones[status]} />
}
