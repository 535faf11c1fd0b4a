import type { ReactElement } from 'react'
import { Screen, ScreenHeader } from '@/components/ui'

export function PeopleScreen(): ReactElement {
  return (
    <Screen inTabs>
      <ScreenHeader title="People" />
    </Screen>
  )
}
