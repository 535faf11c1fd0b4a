import type { ReactElement } from 'react'
import { Page } from '@/components/ui'

export function OverviewSection(): ReactElement {
  return <Page>{null}</Page>
}
