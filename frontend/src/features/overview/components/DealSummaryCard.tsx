import {
  countOf,
  daysBetween,
  formatDate,
  formatMoney,
  isActiveStage,
  openOffer,
  termsOnTheTable,
  termsSummary,
  wordingOf,
} from '@deal-workspace/shared'
import type { ReactElement } from 'react'
import { Button, Card, Figure, Inline, Text } from '@/components/ui'
import { useDeal, useDealLinks } from '@/features/current-deal'
import { UnderContractButton } from '@/features/stages'
import { useNow } from '@/features/workspace'
import { space } from '@/theme'

function describeDaysToGo(days: number): string {
  if (days === 0) return 'Today'
  return days > 0 ? `${countOf(days, 'day')} to go` : `${countOf(-days, 'day')} ago`
}

export function DealSummaryCard(): ReactElement {
  const deal = useDeal()
  const { property, transaction, workspace } = deal
  const { openRecord } = useDealLinks()
  const today = useNow().date
  const isActive = isActiveStage(transaction.stage)
  // Until an offer is accepted the Terms are blank, and the offer is all there is to show.
  const offer = isActive && deal.terms.priceCents === null ? openOffer(deal) : undefined
  const terms = termsOnTheTable(deal, offer)
  const { priceCents, closingDate } = terms
  const summary = offer
    ? `${wordingOf(deal).nameOf('offer', offer.id)} is not accepted yet.`
    : termsSummary(terms, workspace.country)
  const money = (cents: number): string => formatMoney(cents, workspace.country)

  return (
    <Card style={{ gap: space.md }}>
      <Inline wrap alignTop gap="md">
        <Figure
          label={offer ? 'Proposed price' : 'Price'}
          value={priceCents === null ? 'Not set' : money(priceCents)}
          tone={priceCents === null ? 'secondary' : 'accent'}
          note={property.listPriceCents ? `Listed at ${money(property.listPriceCents)}` : undefined}
        />
        <Figure
          label={offer ? 'Proposed closing' : 'Closing'}
          value={closingDate ? formatDate(closingDate) : 'Not set'}
          tone={closingDate ? 'heading' : 'secondary'}
          note={
            closingDate && isActive && !offer
              ? describeDaysToGo(daysBetween(today, closingDate))
              : undefined
          }
        />
      </Inline>
      {summary !== '' && (
        <Text variant="small" tone="body">
          {summary}
        </Text>
      )}
      {offer && (
        <Button label={`Open the ${offer.kind}`} onPress={() => openRecord('terms', offer.id)} />
      )}
      {!offer && priceCents === null && isActive && (
        <Button edits label="Enter the offer" onPress={() => openRecord('terms', 'priceCents')} />
      )}
      <UnderContractButton />
    </Card>
  )
}
