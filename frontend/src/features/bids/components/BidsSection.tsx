import type { ReactElement } from 'react'
import { Page } from '@/components/ui'

export function BidsSection(): ReactElement {
  return <Page>{null}</Page>
}
