import type { ReactElement } from 'react'
import { goBack } from '@/components/navigation'
import { Screen, ScreenHeader } from '@/components/ui'
import { Trail } from './Trail'

export function WorkspaceActivityScreen(): ReactElement {
  return (
    <Screen>
      <ScreenHeader
        title="Workspace activity"
        subtitle="People, settings and deleted properties"
        onBack={() => goBack()}
      />
      <Trail filter={{ transactionId: null, section: null }} />
    </Screen>
  )
}
