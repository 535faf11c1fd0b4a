import { Fragment, use, type ReactElement, type ReactNode } from 'react'
import { Loaded, Screen } from '@/components/ui'
import { OnboardingScreen } from '@/features/onboarding'
import {
  OpenWorkspaceContext,
  useDeviceWorkspaces,
  useOpenState,
  useShownWorkspace,
} from '@/features/workspace'
import { useAccount } from '@/services/account'

/** Shows a screen once the active workspace is ready, and afresh for each workspace. */
export function WorkspaceGate({ children }: { children: ReactNode }): ReactElement {
  const device = useDeviceWorkspaces()
  const open = use(OpenWorkspaceContext)
  const isShown = useShownWorkspace() !== null
  const activeKey = useAccount((account) => account.activeKey)
  const error = useOpenState('errors')[activeKey]

  if (isShown) return <Fragment key={activeKey}>{children}</Fragment>
  if (open) return <OnboardingScreen />
  return (
    <Screen>
      <Loaded query={{ data: undefined, error, refetch: () => device.reconcile() }}>
        {() => null}
      </Loaded>
    </Screen>
  )
}
