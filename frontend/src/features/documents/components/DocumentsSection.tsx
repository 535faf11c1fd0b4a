import type { ReactElement } from 'react'
import { Page } from '@/components/ui'

export function DocumentsSection(): ReactElement {
  return <Page>{null}</Page>
}
