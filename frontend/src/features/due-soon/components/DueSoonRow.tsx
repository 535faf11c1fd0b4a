import { wordDue, type WallClock } from '@deal-workspace/shared'
import { router } from 'expo-router'
import { memo, type ReactElement } from 'react'
import { View } from 'react-native'
import { DueChip } from '@/components/DueChip'
import { routes } from '@/components/navigation'
import { Checkbox, Chip, Icon, Inline, Row, RowCard, Text } from '@/components/ui'
import { sectionLooks } from '@/features/current-deal'
import { DayOffChips } from '@/features/deadlines'
import { PendingSync } from '@/features/sync'
import { size, space } from '@/theme'
import type { DueItem } from '../hooks/useDueItems'

interface DueSoonRowProps {
  item: DueItem
  now: WallClock
  onTick(item: DueItem, isDone: boolean): unknown
}

export const DueSoonRow = memo(function DueSoonRow({
  item,
  now,
  onTick,
}: DueSoonRowProps): ReactElement {
  const { id, transactionId, section, title, address, dueDate, cutoffTime, isDone = false } = item
  // A repair has no tick, because completing it takes evidence.
  const lead =
    section === 'repairs' ? (
      <View style={{ width: size.target, alignItems: 'center' }}>
        <Icon shape={sectionLooks.repairs.icon} tone={sectionLooks.repairs.tone} />
      </View>
    ) : (
      <Checkbox
        edits
        label={`${title} at ${address} done`}
        checked={isDone}
        onChange={(isTicked) => onTick(item, isTicked)}
      />
    )
  return (
    <RowCard>
      <Row
        title={section === 'repairs' ? `Repair: ${title}` : title}
        subtitle={address}
        before={lead}
        onPress={() => router.push(routes.deal(transactionId, section, id))}
      >
        <Inline wrap gap="xs" style={{ paddingTop: space.xs, columnGap: space.sm }}>
          <Text variant="smallStrong" tone="body">
            {wordDue(item)}
          </Text>
          {isDone ? (
            <Chip tone="good" label="Done" />
          ) : (
            <DueChip dueDate={dueDate} cutoffTime={cutoffTime} now={now} />
          )}
          <DayOffChips date={dueDate} />
          <PendingSync id={id} />
        </Inline>
      </Row>
    </RowCard>
  )
})
