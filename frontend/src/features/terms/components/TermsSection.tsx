import type { ReactElement } from 'react'
import { Page } from '@/components/ui'

export function TermsSection(): ReactElement {
  return <Page>{null}</Page>
}
