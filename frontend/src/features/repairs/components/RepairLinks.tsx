import {
  bidOfRepair,
  checklistStateLabels,
  countOf,
  findingsAmong,
  whoRepairs,
  type Repair,
} from '@deal-workspace/shared'
import type { ReactElement } from 'react'
import { Group, Row, RowCard } from '@/components/ui'
import { sectionLooks, useDeal, useDealLinks } from '@/features/current-deal'
import { FindingRows } from '@/features/findings'

/** The repair's neighbours in the chain from finding to walkthrough. */
export function RepairLinks({ repair }: { repair: Repair }): ReactElement {
  const deal = useDeal()
  const { openRecord } = useDealLinks()
  const bid = bidOfRepair(deal, repair)
  const verification = deal.checklistItems.find(({ repairId }) => repairId === repair.id)
  return (
    <Group title="Linked records">
      <FindingRows findings={findingsAmong(deal, repair.findingIds)} />
      {(bid ?? verification) && (
        <RowCard>
          {bid && (
            <Row
              {...sectionLooks.bids}
              title="Approved bid"
              subtitle={`${whoRepairs(deal, repair)} · ${countOf(bid.durationDays, 'day')}`}
              onPress={() => openRecord('bids', bid.id)}
            />
          )}
          {verification && (
            <Row
              {...sectionLooks.checklist}
              title="Verify at the walkthrough"
              subtitle={checklistStateLabels[verification.state]}
              onPress={() => openRecord('checklist', verification.id)}
            />
          )}
        </RowCard>
      )}
    </Group>
  )
}
