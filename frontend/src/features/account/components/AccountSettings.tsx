import { capitalize, countOf } from '@deal-workspace/shared'
import { router } from 'expo-router'
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right'
import Users from 'lucide-react-native/icons/users'
import type { ReactElement } from 'react'
import { routes } from '@/components/navigation'
import { Group, Row, RowCard } from '@/components/ui'
import { useWorkspace } from '@/features/workspace'
import { useAccount } from '@/services/account'
import { AccountGroup } from './AccountGroup'

export function AccountSettings(): ReactElement {
  const { open, workspace, teammates, actor } = useWorkspace()
  const hasUser = useAccount(({ user }) => user !== null)
  const memberCount = teammates.filter(({ status }) => status === 'active').length
  return (
    <>
      {hasUser && (
        <Group title="Workspace">
          <RowCard>
            <Row
              icon={ArrowLeftRight}
              title="Switch workspace"
              subtitle={`Now in ${workspace.name}`}
              onPress={() => router.navigate(routes.workspaces)}
            />
            {open.link && (
              <Row
                icon={Users}
                title="Members"
                subtitle={`${countOf(memberCount, 'member')} · Your role: ${capitalize(actor.role)}`}
                onPress={() => router.navigate(routes.members)}
              />
            )}
          </RowCard>
        </Group>
      )}
      <AccountGroup />
    </>
  )
}
