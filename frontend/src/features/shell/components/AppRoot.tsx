import { notifyManager, QueryClient, QueryClientProvider } from '@tanstack/react-query'
import { useFonts } from 'expo-font'
import { hideAsync, preventAutoHideAsync } from 'expo-splash-screen'
import { StatusBar } from 'expo-status-bar'
import { setBackgroundColorAsync } from 'expo-system-ui'
import { useEffect, useState, type ReactElement } from 'react'
import { useColorScheme, View } from 'react-native'
import { SheetHost, Toasts } from '@/components/ui'
import { BrandTheme } from '@/features/branding'
import { RemindersProvider } from '@/features/reminders'
import { WorkspaceProvider } from '@/features/workspace'
import { loadAccount } from '@/services/account'
import { useDeviceSettings } from '@/stores/deviceSettings'
import { darkPalette, fontFiles, lightPalette, ThemeProvider } from '@/theme'
import { AppScreens } from './AppScreens'
import { AppBoundary, RenderErrorSheet } from './RenderErrorScreen'

void preventAutoHideAsync()

// Screens then show a write's result before the code that awaited it carries on.
notifyManager.setScheduler((callback) => void Promise.resolve().then(callback))

function newQueryClient(): QueryClient {
  // Reads come from SQLite: they need no network, and go stale only when a write says so.
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', staleTime: Infinity, gcTime: 60_000, retry: false },
    },
  })
}

export function AppRoot(): ReactElement {
  const [client] = useState(newQueryClient)
  const [hasSettings, setHasSettings] = useState(false)
  const [hasFonts, fontError] = useFonts(fontFiles)
  const systemScheme = useColorScheme()
  const theme = useDeviceSettings((settings) => settings.theme)
  const palette =
    (theme === 'system' ? systemScheme : theme) === 'light' ? lightPalette : darkPalette
  const isReady = hasSettings && (hasFonts || fontError !== null)

  useEffect(() => {
    void Promise.allSettled([useDeviceSettings.persist.rehydrate(), loadAccount()]).then(() =>
      setHasSettings(true),
    )
  }, [])
  useEffect(() => {
    if (isReady) void hideAsync()
  }, [isReady])
  useEffect(() => {
    void setBackgroundColorAsync(palette.canvas)
  }, [palette])

  return (
    <ThemeProvider value={palette}>
      <QueryClientProvider client={client}>
        <StatusBar style={palette.scheme === 'dark' ? 'light' : 'dark'} />
        <View role="main" style={{ flex: 1, overflow: 'hidden', backgroundColor: palette.canvas }}>
          {isReady && (
            <WorkspaceProvider>
              <RemindersProvider>
                <AppBoundary>
                  <BrandTheme>
                    <SheetHost fallback={(fault) => <RenderErrorSheet {...fault} />}>
                      <AppScreens />
                    </SheetHost>
                  </BrandTheme>
                </AppBoundary>
              </RemindersProvider>
            </WorkspaceProvider>
          )}
          <Toasts />
        </View>
      </QueryClientProvider>
    </ThemeProvider>
  )
}
