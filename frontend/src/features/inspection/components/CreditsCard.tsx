import {
  creditStanding,
  formatMoney,
  offerCredits,
  type CreditStanding,
} from '@deal-workspace/shared'
import type { ReactElement } from 'react'
import { Button, Card, Figure, Inline, showDone, Text } from '@/components/ui'
import { useDeal, useDealAction, useDealLinks } from '@/features/current-deal'

const offerLabels: Partial<Record<CreditStanding['state'], string>> = {
  unoffered: 'Offer as amendment',
  stale: 'Update amendment',
}

export function CreditsCard(): ReactElement | null {
  const deal = useDeal()
  const { openRecord } = useDealLinks()
  const offer = useDealAction(offerCredits)
  const { state, totalCents, concessionsCents, amendment } = creditStanding(deal)
  if (totalCents === 0 && state === 'counted') return null

  const money = (cents: number): string => formatMoney(cents, deal.workspace.country)
  const notes: Record<CreditStanding['state'], string> = {
    unoffered: `Would take seller concessions from ${money(deal.terms.concessionsCents ?? 0)} to ${money(concessionsCents)}.`,
    proposed: 'Offered, and waiting for an answer.',
    stale: 'The credits or concessions changed after the amendment was offered.',
    counted: 'Counted in the seller concessions.',
  }
  const offerLabel = offerLabels[state]
  async function propose(): Promise<void> {
    if ((await offer({})).ok) showDone('Logged in the offer history, under Terms')
  }

  return (
    <Card role="group" aria-label="Agreed credits">
      <Inline wrap spread>
        <Figure label="Agreed credits" value={money(totalCents)} />
        {offerLabel ? (
          <Button edits compact variant="outline" label={offerLabel} onPress={propose} />
        ) : (
          <Button
            compact
            variant="text"
            label="View amendment"
            onPress={() => openRecord('terms', amendment?.id)}
          />
        )}
      </Inline>
      <Text variant="small" tone={state === 'stale' ? 'warning' : undefined}>
        {notes[state]}
      </Text>
    </Card>
  )
}
