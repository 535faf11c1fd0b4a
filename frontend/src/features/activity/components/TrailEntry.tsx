import {
  formatTime,
  headlineOf,
  wallClockAt,
  type ActivityEntry,
  type TrailRun,
} from '@deal-workspace/shared'
import Replace from 'lucide-react-native/icons/replace'
import UserCog from 'lucide-react-native/icons/user-cog'
import { memo, useState, type ReactElement, type ReactNode } from 'react'
import { Button, IconTile, Inline, Stack, Text, type IconShape } from '@/components/ui'
import { sectionLooks } from '@/features/current-deal'
import { PendingSync, SaveFileButton } from '@/features/sync'
import { space, type Tone } from '@/theme'

function lookOf({ action, targetType, section }: ActivityEntry): { icon: IconShape; tone: Tone } {
  if (action === 'overwritten') return { icon: Replace, tone: 'warning' }
  return targetType === 'member' ? { icon: UserCog, tone: 'accent' } : sectionLooks[section]
}

function KeptFile({ entry: { fileKey, targetLabel } }: { entry: ActivityEntry }): ReactNode {
  return (
    fileKey && (
      <Inline>
        <SaveFileButton fileKey={fileKey} name={targetLabel || 'File'} />
      </Inline>
    )
  )
}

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
  const { icon, tone } = lookOf(first)
  const byline = [
    first.action === 'overwritten' ? `${first.actorName}’s change` : first.actorName,
    formatTime(wallClockAt(first.at, timeZone).time),
    first.importedBy && `Copied in by ${first.importedBy}`,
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
        <PendingSync alone id={first.actionId} />
        {run.length === 1 && <KeptFile entry={first} />}
        {isUnfolded &&
          run.map((entry) => (
            <Stack key={entry.id} gap="none" style={{ marginTop: space.sm }}>
              <Text variant="small" tone="heading">
                {entry.targetLabel}
              </Text>
              {entry.detail !== '' && <Text variant="small">{entry.detail}</Text>}
              <KeptFile entry={entry} />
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
