import { countOf, formatMoney, repairTotalsOf } from '@deal-workspace/shared'
import type { ReactElement } from 'react'
import { Card, Figure, Group, Inline } from '@/components/ui'
import { useDeal } from '@/features/current-deal'

/** Nothing until the deal has a finding. */
export function RepairTotals(): ReactElement | null {
  const deal = useDeal()
  if (deal.findings.length === 0) return null
  const { costCents, creditCents, unresolvedFindings } = repairTotalsOf(deal)
  const money = (cents: number): string => formatMoney(cents, deal.workspace.country)
  return (
    <Group title="Repair totals">
      <Card>
        <Inline wrap alignTop gap="md">
          <Figure label="Seller pays" value={money(costCents.seller)} />
          <Figure label="Buyer pays" value={money(costCents.buyer)} />
          <Figure label="Credits" value={money(creditCents)} />
          <Figure
            label="Unresolved"
            value={countOf(unresolvedFindings, 'finding')}
            tone={unresolvedFindings > 0 ? 'warning' : 'good'}
          />
        </Inline>
      </Card>
    </Group>
  )
}
