import { capitalize, formatDate, wallClockAt, type SentInvite } from '@deal-workspace/shared'
import type { ReactElement } from 'react'
import { Button, Group, Row, RowCard } from '@/components/ui'
import { askServer } from '@/features/account'
import { useWorkspace } from '@/features/workspace'
import type { WorkspaceLink } from '@/services/api'
import { useMembersChanged } from '../hooks/useMembers'

interface SentInvitesProps {
  link: WorkspaceLink
  invites: readonly SentInvite[]
}

export function SentInvites({
  link: { api, workspaceId },
  invites,
}: SentInvitesProps): ReactElement {
  const { timeZone } = useWorkspace().workspace
  const membersChanged = useMembersChanged()
  const withdraw = (inviteId: string): Promise<unknown> =>
    askServer(() => api.withdrawInvite(workspaceId, inviteId).then(membersChanged))
  return (
    <Group title="Invited">
      <RowCard>
        {invites.map(({ id, email, role, expiresAt }) => (
          <Row
            key={id}
            title={email}
            subtitle={`${capitalize(role)} · Until ${formatDate(wallClockAt(expiresAt, timeZone).date)}`}
            after={
              <Button
                compact
                variant="text"
                label="Withdraw"
                spokenLabel={`Withdraw the invite to ${email}`}
                onPress={() => withdraw(id)}
              />
            }
          />
        ))}
      </RowCard>
    </Group>
  )
}
