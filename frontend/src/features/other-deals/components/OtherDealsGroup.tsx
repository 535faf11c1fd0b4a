import { formatMoney, wordParties } from '@deal-workspace/shared'
import { router } from 'expo-router'
import Plus from 'lucide-react-native/icons/plus'
import type { ReactElement } from 'react'
import { routes } from '@/components/navigation'
import { Button, Group, Row, RowCard, Text, useSheets } from '@/components/ui'
import { useDeal, useMayEditProperty, usePropertyDeals } from '@/features/current-deal'
import { StageChip } from '@/features/stages'
import { AnotherDealSheet } from './AnotherDealSheet'

export function OtherDealsGroup(): ReactElement {
  const { transaction, workspace } = useDeal()
  const sheets = useSheets()
  const mayAdd = useMayEditProperty()
  const others = usePropertyDeals().filter(({ transactionId }) => transactionId !== transaction.id)

  return (
    <Group
      title="Other deals here"
      aside={
        <Button
          disabled={!mayAdd}
          compact
          variant="text"
          icon={Plus}
          label="Add another"
          spokenLabel="Add another deal"
          onPress={() => sheets.open(<AnotherDealSheet />)}
        />
      }
    >
      {others.length === 0 ? (
        <Text variant="small">Add one for a backup offer, or a new buyer on this property.</Text>
      ) : (
        <RowCard>
          {others.map((card) => (
            <Row
              key={card.transactionId}
              title={wordParties(card).join('\n')}
              subtitle={
                card.priceCents ? formatMoney(card.priceCents, workspace.country) : 'No price yet'
              }
              badge={<StageChip stage={card.stage} />}
              onPress={() => router.push(routes.deal(card.transactionId))}
            />
          ))}
        </RowCard>
      )}
    </Group>
  )
}
