import {
  foldForSearch,
  formatTime,
  searchWords,
  setRegion,
  timeZoneLabels,
  timeZoneNamed,
  wallClockAt,
} from '@deal-workspace/shared'
import { getCalendars } from 'expo-localization'
import Check from 'lucide-react-native/icons/check'
import { useState, type ReactElement } from 'react'
import { Icon, Row, RowCard, SearchField, Sheet, Text, useThisSheet } from '@/components/ui'
import { useAction, useMinute, useWorkspace } from '@/features/workspace'

const labels = new Map(Object.values(timeZoneLabels).flatMap((zones) => Object.entries(zones)))

export function wordTimeZone(timeZone: string): string {
  const name = timeZone.replaceAll('_', ' ')
  return labels.has(timeZone) ? `${labels.get(timeZone)} (${name.split('/').at(-1)})` : name
}

function zonesMatching(search: string): (string | undefined)[] {
  const words = searchWords(search)
  const listed = [...labels.keys()].filter((zone) =>
    words.every((word) => foldForSearch(`${zone} ${wordTimeZone(zone)}`).includes(word)),
  )
  return [timeZoneNamed(search), ...listed]
}

export function TimeZoneSheet(): ReactElement {
  const { country, timeZone: current } = useWorkspace().workspace
  const { close } = useThisSheet()
  const minute = useMinute()
  const save = useAction(setRegion)
  const [search, setSearch] = useState('')
  const candidates = search.trim()
    ? zonesMatching(search)
    : [...Object.keys(timeZoneLabels[country]), getCalendars()[0]?.timeZone, current]
  const zones = [...new Set(candidates.filter((zone) => typeof zone === 'string'))]

  async function choose(timeZone: string): Promise<void> {
    if ((await save({ timeZone })).ok) close()
  }

  return (
    <Sheet tall title="Time zone" subtitle="Deadlines pass, and reminders ring, by this clock.">
      <SearchField label="Search time zones" value={search} onChange={setSearch} />
      {zones.length > 0 && (
        <RowCard>
          {zones.map((zone) => (
            <Row
              key={zone}
              edits
              title={wordTimeZone(zone)}
              subtitle={`${formatTime(wallClockAt(minute, zone).time)} now${zone === current ? ', in use' : ''}`}
              badge={zone === current && <Icon shape={Check} tone="accent" />}
              onPress={() => choose(zone)}
            />
          ))}
        </RowCard>
      )}
      <Text variant="small">For any other zone, type its full name, such as Pacific/Guam.</Text>
    </Sheet>
  )
}
