import { router } from 'expo-router'
import CloudDownload from 'lucide-react-native/icons/cloud-download'
import type { ReactElement } from 'react'
import { routes } from '@/components/navigation'
import { Button, EmptyState, Page, Screen } from '@/components/ui'
import { SyncStatus } from '@/features/sync'
import { useAccount } from '@/services/account'

/** Shown until a shared workspace's first pull has landed. */
export function DownloadScreen(): ReactElement {
  const name = useAccount(
    ({ copies, activeKey }) => copies.find(({ key }) => key === activeKey)?.name,
  )
  return (
    <Screen>
      <Page>
        <EmptyState
          icon={CloudDownload}
          title={`Downloading ${name}`}
          text="This needs a connection once. After that, the workspace works offline too."
        />
        <SyncStatus />
        <Button
          variant="text"
          label="Choose another workspace"
          onPress={() => router.navigate(routes.workspaces)}
        />
      </Page>
    </Screen>
  )
}
