import {
  countryNames,
  managesAllDeals,
  roleLimits,
  setRegion,
  wordReminderOffset,
} from '@deal-workspace/shared'
import Bell from 'lucide-react-native/icons/bell'
import Clock from 'lucide-react-native/icons/clock'
import Flag from 'lucide-react-native/icons/flag'
import Globe from 'lucide-react-native/icons/globe'
import type { ReactElement } from 'react'
import { Group, Row, RowCard, useSheets } from '@/components/ui'
import { ReminderOffsetSheet } from '@/features/deadlines'
import { EditsNeed, ReadOnlyNote } from '@/features/permissions'
import { useAction, useActor, useWorkspace } from '@/features/workspace'
import { CountrySheet } from './CountrySheet'
import { HolidaysSheet } from './HolidaysSheet'
import { TimeZoneSheet, wordTimeZone } from './TimeZoneSheet'

function RegionRows(): ReactElement {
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
  )
}

export function RegionSettings(): ReactElement {
  const actor = useActor()
  return (
    <Group title="Dates">
      <EditsNeed rule={managesAllDeals}>
        <RegionRows />
      </EditsNeed>
      {!managesAllDeals(actor) && <ReadOnlyNote text={roleLimits.region} />}
    </Group>
  )
}
