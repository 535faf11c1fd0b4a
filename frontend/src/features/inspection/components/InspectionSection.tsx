import type { ReactElement } from 'react'
import { Page } from '@/components/ui'

export function InspectionSection(): ReactElement {
  return <Page>{null}</Page>
}
