import type { ReactElement } from 'react'
import { Page } from '@/components/ui'

export function RepairsSection(): ReactElement {
  return <Page>{null}</Page>
}
