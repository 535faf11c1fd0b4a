import { router } from 'expo-router'
import { Fragment, use, type ReactElement, type ReactNode } from 'react'
import { routes, startOverAt } from '@/components/navigation'
import { Button, Loaded, Page, Screen } from '@/components/ui'
import { SignInScreen } from '@/features/account'
import { OnboardingScreen } from '@/features/onboarding'
import {
  OpenWorkspaceContext,
  useDeviceWorkspaces,
  useOpenState,
  useShownWorkspace,
} from '@/features/workspace'
import { usableKey, useAccount } from '@/services/account'
import { DownloadScreen } from './DownloadScreen'

const goToPicker = (): void => router.navigate(routes.workspaces)

function Opening({ workspaceKey }: { workspaceKey: string }): ReactElement {
  const device = useDeviceWorkspaces()
  const error = useOpenState('errors')[workspaceKey]
  const hasOthers = useOpenState('open').length > 0
  return (
    <Screen>
      <Page>
        <Loaded query={{ data: undefined, error, refetch: () => device.reconcile() }}>
          {() => null}
        </Loaded>
        {Boolean(error) && hasOthers && (
          <Button variant="text" label="Choose another workspace" onPress={goToPicker} />
        )}
      </Page>
    </Screen>
  )
}

/** Shows a screen once the active workspace is ready, and afresh for each workspace. */
export function WorkspaceGate({ children }: { children: ReactNode }): ReactElement {
  const key = useAccount(usableKey)
  const open = use(OpenWorkspaceContext)
  const isReady = useShownWorkspace() !== null

  if (key === null) {
    return (
      <SignInScreen
        onBack={goToPicker}
        onSignedIn={(isSameUser) => isSameUser || startOverAt(routes.workspaces)}
      />
    )
  }
  if (!open) return <Opening workspaceKey={key} />
  if (!isReady) return open.link ? <DownloadScreen /> : <OnboardingScreen />
  return <Fragment key={key}>{children}</Fragment>
}
