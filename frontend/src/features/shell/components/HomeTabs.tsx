import { useIsFocused } from 'expo-router'
import { Tabs } from 'expo-router/js-tabs'
import CalendarClock from 'lucide-react-native/icons/calendar-clock'
import House from 'lucide-react-native/icons/house'
import Settings from 'lucide-react-native/icons/settings'
import Users from 'lucide-react-native/icons/users'
import type { ReactElement, ReactNode } from 'react'
import { View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { Icon, Inert, Tappable, Text } from '@/components/ui'
import { InView } from '@/features/workspace'
import { makeStyles, size, space } from '@/theme'
import { ScreenBoundary } from './RenderErrorScreen'

const tabs = [
  { route: 'index', label: 'Deals', icon: House },
  { route: 'due-soon', label: 'Due soon', icon: CalendarClock },
  { route: 'people', label: 'People', icon: Users },
  { route: 'settings', label: 'Settings', icon: Settings },
]

interface TabBarProps {
  current: string | undefined
  onChoose(route: string): void
}

function TabBar({ current, onChoose }: TabBarProps): ReactElement {
  const styles = useStyles()
  return (
    <View style={[styles.bar, { paddingBottom: useSafeAreaInsets().bottom }]}>
      <View role="tablist" style={styles.tabs}>
        {tabs.map(({ route, label, icon }) => {
          const tone = route === current ? 'accent' : 'secondary'
          return (
            <Tappable
              key={route}
              role="tab"
              aria-label={label}
              aria-selected={route === current}
              onPress={() => onChoose(route)}
              style={[styles.tab, route === current && styles.current]}
            >
              <Icon shape={icon} tone={tone} size={22} />
              <Text variant="chip" tone={tone} pinned>
                {label}
              </Text>
            </Tappable>
          )
        })}
      </View>
    </View>
  )
}

function TabScene({ children }: { children: ReactNode }): ReactElement {
  const isFocused = useIsFocused()
  return (
    <Inert when={!isFocused} style={{ flex: 1 }}>
      <InView value={isFocused}>{children}</InView>
    </Inert>
  )
}

export function HomeTabs(): ReactElement {
  const styles = useStyles()
  return (
    <Tabs
      screenOptions={{ headerShown: false, sceneStyle: styles.scene }}
      screenLayout={({ route, children }) => (
        <TabScene>
          <ScreenBoundary holdsDeals={route.name === 'index'}>{children}</ScreenBoundary>
        </TabScene>
      )}
      tabBar={({ state, navigation }) => (
        <TabBar
          current={state.routes[state.index]?.name}
          onChoose={(route) => navigation.navigate(route)}
        />
      )}
    />
  )
}

const useStyles = makeStyles((palette) => ({
  scene: { backgroundColor: palette.canvas },
  bar: { borderTopWidth: 1, borderColor: palette.divider, backgroundColor: palette.canvas },
  tabs: { flexDirection: 'row', width: '100%', maxWidth: size.readableWidth, alignSelf: 'center' },
  tab: {
    flex: 1,
    alignItems: 'center',
    gap: 2,
    paddingVertical: space.sm,
    marginTop: -1,
    borderTopWidth: 2,
    borderColor: 'transparent',
  },
  current: { borderColor: palette.accent },
}))
