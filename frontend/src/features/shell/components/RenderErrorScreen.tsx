import { router } from 'expo-router'
import CircleAlert from 'lucide-react-native/icons/circle-alert'
import type { ReactElement, ReactNode } from 'react'
import { routes, startOverAt } from '@/components/navigation'
import {
  Boundary,
  Button,
  EmptyState,
  ErrorState,
  messageOf,
  Page,
  Screen,
  Sheet,
  type RenderFault,
} from '@/components/ui'
import { showWorkspace } from '@/services/account'
import { LOCAL_WORKSPACE_KEY } from '@/services/openWorkspace'

interface WayOut {
  label: string
  go(): void
}

function RenderErrorScreen({
  error,
  retry,
  wayOut,
}: RenderFault & { wayOut: WayOut }): ReactElement {
  function leave(): void {
    wayOut.go()
    retry()
  }
  return (
    <Screen>
      <Page>
        <EmptyState
          icon={CircleAlert}
          title="This screen could not be shown"
          text={`What you have saved is safe. (${messageOf(error)})`}
        >
          <Button label={wayOut.label} onPress={leave} />
          <Button variant="text" label="Try again" onPress={retry} />
        </EmptyState>
      </Page>
    </Screen>
  )
}

const toDeals: WayOut = { label: 'Go to deals', go: () => startOverAt(routes.deals) }
const toWorkspaces: WayOut = {
  label: 'Go to workspaces',
  go: () => router.navigate(routes.workspaces),
}
const toLocal: WayOut = { label: 'Go to Local', go: () => showWorkspace(LOCAL_WORKSPACE_KEY) }

interface ScreenBoundaryProps {
  /** The Deals List cannot be its own way out. */
  holdsDeals: boolean
  children: ReactNode
}

/** Around one screen. The navigator, the open workspaces and sync carry on. */
export function ScreenBoundary({ holdsDeals, children }: ScreenBoundaryProps): ReactElement {
  const wayOut = holdsDeals ? toWorkspaces : toDeals
  return (
    <Boundary fallback={(fault) => <RenderErrorScreen {...fault} wayOut={wayOut} />}>
      {children}
    </Boundary>
  )
}

/** Around the navigator, and inside what opens the workspaces, so that none is opened twice. */
export function AppBoundary({ children }: { children: ReactNode }): ReactElement {
  return (
    <Boundary fallback={(fault) => <RenderErrorScreen {...fault} wayOut={toLocal} />}>
      {children}
    </Boundary>
  )
}

/** Takes the place of a sheet that could not be shown. */
export function RenderErrorSheet({ error, retry }: RenderFault): ReactElement {
  return (
    <Sheet title="Something went wrong">
      <ErrorState error={error} onRetry={retry} />
    </Sheet>
  )
}
