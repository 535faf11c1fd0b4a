import { createLocalWorkspace, shortDisclaimer } from '@deal-workspace/shared'
import { getCalendars, getLocales } from 'expo-localization'
import CalendarClock from 'lucide-react-native/icons/calendar-clock'
import FileText from 'lucide-react-native/icons/file-text'
import House from 'lucide-react-native/icons/house'
import Wrench from 'lucide-react-native/icons/wrench'
import type { ReactElement } from 'react'
import { ScrollView, StyleSheet } from 'react-native'
import { Button, IconTile, Row, RowCard, Screen, Stack, Text } from '@/components/ui'
import { useAction } from '@/features/workspace'
import { space } from '@/theme'

export function OnboardingScreen(): ReactElement {
  const create = useAction(createLocalWorkspace)
  const start = (): Promise<unknown> =>
    create({ region: getLocales()[0].regionCode, timeZone: getCalendars()[0].timeZone ?? 'UTC' })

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
          <Button label="Use on this device" onPress={start} />
          <Text variant="small" centered>
            No account. Nothing leaves this device.
          </Text>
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
