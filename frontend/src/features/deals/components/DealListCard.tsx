import {
  formatDate,
  formatMoney,
  wordParties,
  type Country,
  type DealCard,
  type WallClock,
} from '@deal-workspace/shared'
import UserCheck from 'lucide-react-native/icons/user-check'
import { memo, type ReactElement } from 'react'
import { DueChip } from '@/components/DueChip'
import { Card, Icon, Inline, Stack, Text } from '@/components/ui'
import { useOpenDeal } from '@/features/current-deal'
import { StageChip } from '@/features/stages'
import { PendingSync } from '@/features/sync'
import { makeStyles, size, space } from '@/theme'

interface DealListCardProps {
  card: DealCard
  now: WallClock
  country: Country
  /** Null in the local workspace. */
  assignee: string | null
}

export const DealListCard = memo(function DealListCard({
  card,
  now,
  country,
  assignee,
}: DealListCardProps): ReactElement {
  const styles = useStyles()
  const openDeal = useOpenDeal()
  const [client, otherParty] = wordParties(card)
  return (
    <Card onPress={() => openDeal(card.transactionId)}>
      <Inline spread wrap>
        <Inline wrap>
          <StageChip stage={card.stage} />
          <PendingSync id={card.transactionId} />
        </Inline>
        {card.priceCents ? (
          <Text variant="strong">{formatMoney(card.priceCents, country)}</Text>
        ) : null}
      </Inline>
      <Stack gap="none">
        <Text variant="heading">{card.address}</Text>
        <Text variant="small">{[card.locality, client].filter(Boolean).join(' · ')}</Text>
        {otherParty && <Text variant="small">{otherParty}</Text>}
        {assignee && (
          <Inline gap="xs">
            <Icon shape={UserCheck} size={size.smallIcon} />
            <Text variant="small" style={{ flexShrink: 1 }}>
              {assignee}
            </Text>
          </Inline>
        )}
      </Stack>
      {card.nextDueDate && (
        <Inline wrap spread style={styles.next}>
          <Stack gap="none" style={{ flexShrink: 1 }}>
            <Text variant="smallStrong">{card.nextTitle}</Text>
            <Text variant="small">{formatDate(card.nextDueDate, 'weekday')}</Text>
          </Stack>
          <DueChip dueDate={card.nextDueDate} cutoffTime={card.nextCutoffTime} now={now} />
        </Inline>
      )}
    </Card>
  )
})

const useStyles = makeStyles((palette) => ({
  next: { marginTop: space.xs, paddingTop: 12, borderTopWidth: 1, borderColor: palette.divider },
}))
