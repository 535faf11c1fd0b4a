import type { ReactElement } from 'react'
import { MissingScreen } from '@/components/navigation'

export function NotFoundScreen(): ReactElement {
  return <MissingScreen title="Nothing is at this address" />
}
