import type { ReactElement } from 'react'
import { Page } from '@/components/ui'

export function ChecklistSection(): ReactElement {
  return <Page>{null}</Page>
}
