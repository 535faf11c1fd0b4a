import { fullDisclaimer } from '@deal-workspace/shared'
import { router } from 'expo-router'
import type { ReactElement } from 'react'
import { routes } from '@/components/navigation'
import {
  Choices,
  choicesFrom,
  Group,
  Page,
  Row,
  RowCard,
  Screen,
  ScreenHeader,
  Text,
} from '@/components/ui'
import { AccountSettings } from '@/features/account'
import { BackupSettings } from '@/features/backup'
import { BrandingSettings } from '@/features/branding'
import { CopyToWorkspaceRow } from '@/features/copying'
import { sectionLooks } from '@/features/current-deal'
import { ProfileSettings } from '@/features/profile'
import { RegionSettings } from '@/features/region'
import { SyncSettings } from '@/features/sync'
import { useDeviceSettings, type NavStyle, type ThemeChoice } from '@/stores/deviceSettings'

const navStyleLabels: Record<NavStyle, string> = {
  carousel: 'Carousel',
  side_buttons: 'Side buttons',
}
const themeLabels: Record<ThemeChoice, string> = { dark: 'Dark', light: 'Light', system: 'System' }

export function SettingsScreen(): ReactElement {
  const { navStyle, theme } = useDeviceSettings()
  return (
    <Screen inTabs>
      <ScreenHeader title="Settings" />
      <Page>
        <AccountSettings />
        <SyncSettings />
        <ProfileSettings />
        <RegionSettings />
        <BrandingSettings />
        <BackupSettings />
        <Group title="Moving between sections">
          <Choices
            label="Navigation style"
            choices={choicesFrom(navStyleLabels)}
            value={navStyle}
            onChange={(chosen) => useDeviceSettings.setState({ navStyle: chosen })}
          />
        </Group>
        <Group title="Theme">
          <Choices
            label="Theme"
            choices={choicesFrom(themeLabels)}
            value={theme}
            onChange={(chosen) => useDeviceSettings.setState({ theme: chosen })}
          />
        </Group>
        <Group title="Records">
          <RowCard>
            <Row
              icon={sectionLooks.activity.icon}
              title="Workspace activity"
              subtitle="People, settings and deleted properties"
              onPress={() => router.navigate(routes.workspaceActivity)}
            />
          </RowCard>
          <CopyToWorkspaceRow />
        </Group>
        <Group title="Disclaimer">
          {fullDisclaimer.map((point) => (
            <Text key={point} variant="small">
              {point}
            </Text>
          ))}
        </Group>
      </Page>
    </Screen>
  )
}
