import { capitalize, type ReceivedInvite } from '@deal-workspace/shared'
import type { ReactElement } from 'react'
import { Button, Group, Row, RowCard } from '@/components/ui'
import { apiFor, type DeviceUser } from '@/services/account'
import { askServer } from '../hooks/useServerForm'
import { joinAndOpen } from '../openJoined'

interface ReceivedInvitesProps {
  user: DeviceUser
  invites: readonly ReceivedInvite[]
}

export function ReceivedInvites({ user, invites }: ReceivedInvitesProps): ReactElement | null {
  if (invites.length === 0) return null
  return (
    <Group title="Invites">
      <RowCard>
        {invites.map(({ id, workspaceName, invitedBy, role }) => (
          <Row
            key={id}
            title={workspaceName}
            subtitle={`From ${invitedBy} · ${capitalize(role)}`}
            after={
              <Button
                compact
                variant="text"
                label="Accept"
                spokenLabel={`Accept the invite to ${workspaceName}`}
                onPress={() => askServer(() => joinAndOpen(user, apiFor(user).acceptInvite(id)))}
              />
            }
          />
        ))}
      </RowCard>
    </Group>
  )
}
