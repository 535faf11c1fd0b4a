import type { ReactElement } from 'react'
import { Page } from '@/components/ui'

export function DeadlinesSection(): ReactElement {
  return <Page>{null}</Page>
}
