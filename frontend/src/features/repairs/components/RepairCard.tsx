import {
  attachmentsOf,
  bidOfRepair,
  formatMoney,
  repairWarning,
  sideLabels,
  whoRepairs,
  workDays,
  type DateString,
  type Repair,
} from '@deal-workspace/shared'
import CalendarDays from 'lucide-react-native/icons/calendar-days'
import TriangleAlert from 'lucide-react-native/icons/triangle-alert'
import type { ReactElement } from 'react'
import { Card, Chip, Inline, Stack, Text } from '@/components/ui'
import { Thumbnail } from '@/features/attachments'
import { useDeal } from '@/features/current-deal'
import { PendingSync } from '@/features/sync'
import { RepairStatusChip } from './RepairStatusChip'

const THUMBNAILS_SHOWN = 4

interface RepairCardProps {
  repair: Repair
  today: DateString
  onPress(): void
}

export function RepairCard({ repair, today, onPress }: RepairCardProps): ReactElement {
  const deal = useDeal()
  const bid = bidOfRepair(deal, repair)
  const days = workDays(deal, repair)
  const warning = repairWarning(deal, repair, today)
  const evidence = attachmentsOf(deal, { repairId: repair.id })
  const cost = bid ? ` ${formatMoney(bid.amountCents, deal.workspace.country)}` : ''
  return (
    <Card onPress={onPress}>
      <Stack gap="none">
        <Text variant="strong">{repair.title}</Text>
        <Text variant="small">{`${whoRepairs(deal, repair)} · ${sideLabels[repair.payer]} pays${cost}`}</Text>
      </Stack>
      <Inline wrap>
        <RepairStatusChip status={repair.status} />
        {days ? <Chip icon={CalendarDays} label={days} /> : null}
        {warning && <Chip icon={TriangleAlert} tone={warning.level} label={warning.label} />}
        <PendingSync id={repair.id} />
      </Inline>
      {evidence.length > 0 && (
        <Inline wrap>
          {evidence.slice(0, THUMBNAILS_SHOWN).map((attachment) => (
            <Thumbnail key={attachment.id} attachment={attachment} side={52} />
          ))}
          {evidence.length > THUMBNAILS_SHOWN && (
            <Text variant="small">{`+${evidence.length - THUMBNAILS_SHOWN}`}</Text>
          )}
        </Inline>
      )}
    </Card>
  )
}
