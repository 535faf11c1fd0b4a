import { router } from 'expo-router'
import Plus from 'lucide-react-native/icons/plus'
import Ticket from 'lucide-react-native/icons/ticket'
import type { ReactElement } from 'react'
import { Button, Inline, Page, Screen, ScreenHeader, Stack, useSheets } from '@/components/ui'
import { useAccount } from '@/services/account'
import { useListing } from '../hooks/useListing'
import { AccountGroup } from './AccountGroup'
import { JoinSheet } from './JoinSheet'
import { NewWorkspaceSheet } from './NewWorkspaceSheet'
import { ReceivedInvites } from './ReceivedInvites'
import { ServerProblem } from './ServerProblem'
import { WorkspaceList } from './WorkspaceList'

export function WorkspacePickerScreen(): ReactElement {
  const user = useAccount((account) => (account.user?.isExpired ? null : account.user))
  const listing = useListing()
  const sheets = useSheets()
  return (
    <Screen>
      <ScreenHeader title="Workspaces" onBack={router.canGoBack() ? router.back : undefined} />
      <Page>
        <ServerProblem
          error={listing.error}
          comfort="Workspaces on this device still open."
          onRetry={listing.refetch}
        />
        {user && <ReceivedInvites user={user} invites={listing.data?.invites ?? []} />}
        <Stack>
          <WorkspaceList isLoading={listing.isLoading} />
          {user && (
            <Inline wrap>
              <Button
                grow
                variant="outline"
                icon={Plus}
                label="Create workspace"
                onPress={() => sheets.open(<NewWorkspaceSheet user={user} />)}
              />
              <Button
                grow
                variant="outline"
                icon={Ticket}
                label="Join with a code"
                onPress={() => sheets.open(<JoinSheet user={user} />)}
              />
            </Inline>
          )}
        </Stack>
        <AccountGroup />
      </Page>
    </Screen>
  )
}
