import { createLocalWorkspace, shortDisclaimer } from '@deal-workspace/shared'
import { router } from 'expo-router'
import CalendarClock from 'lucide-react-native/icons/calendar-clock'
import FileText from 'lucide-react-native/icons/file-text'
import House from 'lucide-react-native/icons/house'
import Wrench from 'lucide-react-native/icons/wrench'
import type { ReactElement } from 'react'
import { ScrollView, StyleSheet } from 'react-native'
import { routes } from '@/components/navigation'
import { Button, IconTile, Row, RowCard, Screen, Stack, Text } from '@/components/ui'
import { RestoreButton } from '@/features/backup'
import { useAction } from '@/features/workspace'
import { useAccount } from '@/services/account'
import { devicePlace } from '@/services/devicePlace'
import { space } from '@/theme'

export function OnboardingScreen(): ReactElement {
  const create = useAction(createLocalWorkspace)
  const isSignedIn = useAccount(({ user }) => user !== null)

  return (
    <Screen>
      <ScrollView contentContainerStyle={styles.page}>
        <Stack gap="sm">
          <IconTile shape={House} size={56} />
          <Text variant="display" level={1} style={{ marginTop: space.sm }}>
            Deal Workspace
          </Text>
          <Text tone="secondary">
            Every date, paper and repair of a deal, from first offer to closing.
          </Text>
        </Stack>
        <RowCard>
          <Row
            icon={CalendarClock}
            tone="orange"
            title="Dates you can check"
            subtitle="Deadlines are counted from the contract's terms."
          />
          <Row
            icon={FileText}
            tone="teal"
            title="Papers kept as they came"
            subtitle="Each PDF stays with its property."
          />
          <Row
            icon={Wrench}
            tone="lime"
            title="From defect to done"
            subtitle="Findings, bids and repairs stay linked."
          />
        </RowCard>
        <Stack gap="sm">
          <Button label="Use on this device" onPress={() => create(devicePlace())} />
          <Text variant="small" centered>
            No account. Nothing leaves this device.
          </Text>
          <Button
            variant="outline"
            label={isSignedIn ? 'Choose a shared workspace' : 'Sign in'}
            onPress={() => router.navigate(isSignedIn ? routes.workspaces : routes.signIn)}
          />
          <RestoreButton />
        </Stack>
        <Text variant="small">{shortDisclaimer}</Text>
      </ScrollView>
    </Screen>
  )
}

const styles = StyleSheet.create({
  page: {
    flexGrow: 1,
    justifyContent: 'center',
    alignSelf: 'center',
    width: '100%',
    maxWidth: 480,
    gap: space.lg,
    padding: space.lg,
  },
})
