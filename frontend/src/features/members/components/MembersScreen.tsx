import { capitalize, ownsWorkspace, type Teammate } from '@deal-workspace/shared'
import { router } from 'expo-router'
import UserPlus from 'lucide-react-native/icons/user-plus'
import Users from 'lucide-react-native/icons/users'
import type { ReactElement } from 'react'
import { goBack, routes } from '@/components/navigation'
import {
  Button,
  Chip,
  EmptyState,
  ListPage,
  Row,
  RowCard,
  Screen,
  ScreenHeader,
  Stack,
  Text,
  useSheets,
} from '@/components/ui'
import { ServerProblem } from '@/features/account'
import { useActor, useWorkspace } from '@/features/workspace'
import type { WorkspaceLink } from '@/services/api'
import { useMembers } from '../hooks/useMembers'
import { InviteSheet } from './InviteSheet'
import { MemberSheet } from './MemberSheet'
import { SentInvites } from './SentInvites'

function MemberList({ link }: { link: WorkspaceLink }): ReactElement {
  const { members, invites, error, refetch } = useMembers(link)
  const isOwner = ownsWorkspace(useActor())
  const sheets = useSheets()

  const header = (
    <Stack gap="lg">
      <ServerProblem error={error} comfort="This list is from the last sync." onRetry={refetch} />
      {isOwner ? (
        <Button
          icon={UserPlus}
          label="Invite a teammate"
          onPress={() => sheets.open(<InviteSheet link={link} />)}
        />
      ) : (
        <Text variant="small">Only an owner can invite people and change roles.</Text>
      )}
      {invites.length > 0 && <SentInvites link={link} invites={invites} />}
      <Text variant="label" level={2}>
        In this workspace
      </Text>
    </Stack>
  )
  const rowOf = (member: Teammate): ReactElement => (
    <RowCard>
      <Row
        title={member.id === link.userId ? `${member.name} (you)` : member.name}
        subtitle={member.email}
        badge={<Chip label={capitalize(member.role)} tone="accent" />}
        onPress={
          isOwner ? () => sheets.open(<MemberSheet link={link} member={member} />) : undefined
        }
      />
    </RowCard>
  )

  return (
    <ListPage
      data={members}
      keyExtractor={({ id }) => id}
      ListHeaderComponent={header}
      renderItem={({ item }) => rowOf(item)}
    />
  )
}

export function MembersScreen(): ReactElement {
  const { open, workspace } = useWorkspace()
  return (
    <Screen>
      <ScreenHeader title="Members" subtitle={workspace.name} onBack={() => goBack()} />
      {open.link ? (
        <MemberList link={open.link} />
      ) : (
        <EmptyState
          icon={Users}
          title="This workspace is yours alone"
          text="Teammates join a shared workspace."
        >
          <Button label="Choose a workspace" onPress={() => router.replace(routes.workspaces)} />
        </EmptyState>
      )}
    </Screen>
  )
}
