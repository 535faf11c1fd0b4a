import { Stack } from 'expo-router'
import { Fragment, useEffect, type ReactElement } from 'react'
import { useSheets } from '@/components/ui'
import { useAccountNotices } from '@/features/account'
import { PhotoRecovery } from '@/features/attachments'
import { ScanRecovery } from '@/features/scans'
import { SyncBar, useSyncLoops } from '@/features/sync'
import { useShownWorkspace } from '@/features/workspace'
import { usableKey, useAccount } from '@/services/account'
import { useCompanion } from '@/stores/companion'
import { usePalette } from '@/theme'
import { ScreenBoundary } from './RenderErrorScreen'
import { WorkspaceGate } from './WorkspaceGate'

const routesWithoutWorkspace = ['sign-in', 'switch']

/** The navigator. It stays mounted from one workspace to the next. */
export function AppScreens(): ReactElement {
  const { canvas } = usePalette()
  const shownKey = useShownWorkspace()?.open.key
  const { closeAll } = useSheets()
  useAccountNotices()
  useSyncLoops()

  // Sheets close in the same render as the change, so none ever sees another workspace.
  useEffect(
    () =>
      useAccount.subscribe((account, before) => {
        if (usableKey(account) === usableKey(before)) return
        closeAll()
        useCompanion.setState({ byDeal: {} })
      }),
    [closeAll],
  )

  return (
    <SyncBar>
      <Stack
        screenOptions={{ headerShown: false, contentStyle: { backgroundColor: canvas } }}
        screenLayout={({ route, children }) => (
          <ScreenBoundary holdsDeals={route.name === '(home)'}>
            {routesWithoutWorkspace.includes(route.name) ? (
              children
            ) : (
              <WorkspaceGate>{children}</WorkspaceGate>
            )}
          </ScreenBoundary>
        )}
      />
      {shownKey && (
        <Fragment key={shownKey}>
          <PhotoRecovery />
          <ScanRecovery />
        </Fragment>
      )}
    </SyncBar>
  )
}
