import {
  countOf,
  daysBetween,
  formatDate,
  formatMoney,
  isActiveStage,
  termsSummary,
} from '@deal-workspace/shared'
import type { ReactElement } from 'react'
import { Button, Card, Figure, Inline, Text } from '@/components/ui'
import { useDeal, useDealLinks } from '@/features/current-deal'
import { useNow } from '@/features/workspace'
import { space } from '@/theme'

function describeDaysToGo(days: number): string {
  if (days === 0) return 'Today'
  return days > 0 ? `${countOf(days, 'day')} to go` : `${countOf(-days, 'day')} ago`
}

export function DealSummaryCard(): ReactElement {
  const { property, transaction, terms, workspace } = useDeal()
  const { openRecord } = useDealLinks()
  const today = useNow().date
  const { priceCents, closingDate } = terms
  const summary = termsSummary(terms, workspace.country)
  const isActive = isActiveStage(transaction.stage)
  const money = (cents: number): string => formatMoney(cents, workspace.country)

  return (
    <Card style={{ gap: space.md }}>
      <Inline wrap alignTop gap="md">
        <Figure
          label="Price"
          value={priceCents === null ? 'Not set' : money(priceCents)}
          tone={priceCents === null ? 'secondary' : 'accent'}
          note={property.listPriceCents ? `Listed at ${money(property.listPriceCents)}` : undefined}
        />
        <Figure
          label="Closing"
          value={closingDate ? formatDate(closingDate) : 'Not set'}
          tone={closingDate ? 'heading' : 'secondary'}
          note={
            closingDate && isActive ? describeDaysToGo(daysBetween(today, closingDate)) : undefined
          }
        />
      </Inline>
      {summary !== '' && (
        <Text variant="small" tone="body">
          {summary}
        </Text>
      )}
      {priceCents === null && isActive && (
        <Button edits label="Enter the offer" onPress={() => openRecord('terms', 'priceCents')} />
      )}
    </Card>
  )
}
