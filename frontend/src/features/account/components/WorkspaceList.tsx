import { capitalize } from '@deal-workspace/shared'
import Building2 from 'lucide-react-native/icons/building-2'
import Smartphone from 'lucide-react-native/icons/smartphone'
import type { ReactElement } from 'react'
import { routes, startOverAt } from '@/components/navigation'
import { Chip, Row, RowCard } from '@/components/ui'
import { useShownWorkspace } from '@/features/workspace'
import { ownCopies, showWorkspace, useAccount } from '@/services/account'
import { LOCAL_WORKSPACE_KEY } from '@/services/openWorkspace'
import { openJoined } from '../openJoined'

function openLocal(): void {
  showWorkspace(LOCAL_WORKSPACE_KEY)
  startOverAt(routes.deals)
}

/** Drawn from what the device knows, so that it works offline. */
export function WorkspaceList({ isLoading }: { isLoading: boolean }): ReactElement {
  const account = useAccount()
  const { user, joined } = account
  const shown = useShownWorkspace()?.open
  const current = <Chip label="Current" tone="accent" />
  const shared = [
    ...joined.map(({ id, name, brokerage, role }) => ({
      id,
      name,
      subtitle: [brokerage, capitalize(role)].filter(Boolean).join(' · '),
    })),
    ...ownCopies(account)
      .filter(({ workspaceId }) => !joined.some(({ id }) => id === workspaceId))
      .map(({ workspaceId, name }) => ({ id: workspaceId, name, subtitle: 'Kept on this device' })),
  ]

  return (
    <RowCard>
      <Row
        icon={Smartphone}
        tone="secondary"
        title="Local"
        subtitle="Only on this device"
        badge={shown && !shown.link ? current : undefined}
        onPress={openLocal}
      />
      {user &&
        shared.map(({ id, name, subtitle }) => (
          <Row
            key={id}
            icon={Building2}
            title={name}
            subtitle={subtitle}
            badge={shown?.link?.workspaceId === id ? current : undefined}
            onPress={() => openJoined(user, { id, name })}
          />
        ))}
      {isLoading && shared.length === 0 && <Row title="Looking for your shared workspaces…" />}
    </RowCard>
  )
}
