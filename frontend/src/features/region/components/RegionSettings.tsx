import { countryNames, setRegion, wordReminderOffset } from '@deal-workspace/shared'
import Bell from 'lucide-react-native/icons/bell'
import Clock from 'lucide-react-native/icons/clock'
import Flag from 'lucide-react-native/icons/flag'
import Globe from 'lucide-react-native/icons/globe'
import type { ReactElement } from 'react'
import { Group, Row, RowCard, useSheets } from '@/components/ui'
import { ReminderOffsetSheet } from '@/features/deadlines'
import { useAction, useWorkspace } from '@/features/workspace'
import { CountrySheet } from './CountrySheet'
import { HolidaysSheet } from './HolidaysSheet'
import { TimeZoneSheet, wordTimeZone } from './TimeZoneSheet'

export function RegionSettings(): ReactElement {
  const { country, timeZone, defaultReminderMinutes } = useWorkspace().workspace
  const sheets = useSheets()
  const save = useAction(setRegion)
  const reminderSheet = (
    <ReminderOffsetSheet
      title="Default reminder"
      minutes={defaultReminderMinutes}
      onPick={(minutes) => save({ defaultReminderMinutes: minutes })}
    />
  )
  return (
    <Group title="Dates">
      <RowCard>
        <Row
          edits
          icon={Globe}
          title="Country"
          subtitle={countryNames[country]}
          onPress={() => sheets.open(<CountrySheet />)}
        />
        <Row
          edits
          icon={Clock}
          title="Time zone"
          subtitle={wordTimeZone(timeZone)}
          onPress={() => sheets.open(<TimeZoneSheet />)}
        />
        <Row
          icon={Flag}
          title="Holidays"
          subtitle="Add or remove days to match your contracts"
          onPress={() => sheets.open(<HolidaysSheet />)}
        />
        <Row
          edits
          icon={Bell}
          title="Default reminder"
          subtitle={`${wordReminderOffset(defaultReminderMinutes)}, for new deadlines`}
          onPress={() => sheets.open(reminderSheet)}
        />
      </RowCard>
    </Group>
  )
}
