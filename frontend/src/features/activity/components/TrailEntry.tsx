import { formatTime, headlineOf, wallClockAt, type TrailRun } from '@deal-workspace/shared'
import { memo, useState, type ReactElement } from 'react'
import { Button, IconTile, Inline, Stack, Text } from '@/components/ui'
import { sectionLooks } from '@/features/current-deal'
import { space } from '@/theme'

interface TrailEntryProps {
  run: TrailRun
  timeZone: string
  showsAddress: boolean
}

export const TrailEntry = memo(function TrailEntry({
  run,
  timeZone,
  showsAddress,
}: TrailEntryProps): ReactElement {
  const [first] = run
  // Held by id, because the list reuses this component for other rows.
  const [unfoldedId, setUnfoldedId] = useState<string>()
  const isUnfolded = unfoldedId === first.id
  const { icon, tone } = sectionLooks[first.section]
  const byline = [
    first.actorName,
    formatTime(wallClockAt(first.at, timeZone).time),
    showsAddress && first.address,
  ]

  return (
    <Inline alignTop gap="md" style={{ paddingVertical: space.xs }}>
      <IconTile shape={icon} tone={tone} size={32} />
      <Stack gap="none" grow>
        <Text variant="smallStrong">{headlineOf(run)}</Text>
        {run.length === 1 && first.detail !== '' && (
          <Text variant="small" tone="body">
            {first.detail}
          </Text>
        )}
        <Text variant="small">{byline.filter(Boolean).join(' · ')}</Text>
        {isUnfolded &&
          run.map(({ id, targetLabel, detail }) => (
            <Stack key={id} gap="none" style={{ marginTop: space.sm }}>
              <Text variant="small" tone="heading">
                {targetLabel}
              </Text>
              {detail !== '' && <Text variant="small">{detail}</Text>}
            </Stack>
          ))}
      </Stack>
      {run.length > 1 && (
        <Button
          compact
          variant="text"
          label={isUnfolded ? 'Hide' : 'Show'}
          spokenLabel={`${isUnfolded ? 'Hide' : 'Show'} each: ${headlineOf(run)}`}
          onPress={() => setUnfoldedId(isUnfolded ? undefined : first.id)}
        />
      )}
    </Inline>
  )
})
