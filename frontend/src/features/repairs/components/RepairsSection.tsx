import { repairableFindings, repairsInOrder } from '@deal-workspace/shared'
import Plus from 'lucide-react-native/icons/plus'
import type { ReactElement } from 'react'
import { Button, EmptyState, Inline, ListPage, Stack, Text, useSheets } from '@/components/ui'
import { OnFocusedRecord, sectionLooks, useDeal, useDealLinks } from '@/features/current-deal'
import { useNow } from '@/features/workspace'
import { NewRepairSheet } from './NewRepairSheet'
import { RepairCard } from './RepairCard'
import { RepairSheet } from './RepairSheet'
import { RepairTotals } from './RepairTotals'

export function RepairsSection(): ReactElement {
  const deal = useDeal()
  const { date: today } = useNow()
  const sheets = useSheets()
  const { openRecord } = useDealLinks()
  const repairs = repairsInOrder(deal)
  const complete = repairs.filter(({ status }) => status === 'complete').length
  const canAdd = repairableFindings(deal).length > 0
  const open = (repairId: string): void => sheets.open(<RepairSheet repairId={repairId} />)
  const add = { edits: true, label: 'Add repair', onPress: () => sheets.open(<NewRepairSheet />) }

  const header = (
    <Stack>
      <RepairTotals />
      <Inline spread wrap>
        <Text variant="label" level={2}>{`${complete} of ${repairs.length} complete`}</Text>
        {canAdd && <Button {...add} compact variant="text" icon={Plus} />}
      </Inline>
    </Stack>
  )
  const empty = (
    <EmptyState
      icon={sectionLooks.repairs.icon}
      title="No repairs yet"
      text="Approving a bid starts a repair. For work that the seller arranges, add one from the findings."
    >
      {canAdd ? (
        <Button {...add} />
      ) : (
        <Button label="Go to Inspection" onPress={() => openRecord('inspection')} />
      )}
    </EmptyState>
  )

  return (
    <>
      <OnFocusedRecord section="repairs" onOpen={open} />
      <ListPage
        data={repairs}
        keyExtractor={({ id }) => id}
        ListHeaderComponent={repairs.length > 0 ? header : null}
        ListEmptyComponent={empty}
        renderItem={({ item }) => (
          <RepairCard repair={item} today={today} onPress={() => open(item.id)} />
        )}
      />
    </>
  )
}
