import { findingsAmong, type Repair } from '@deal-workspace/shared'
import type { ReactElement } from 'react'
import { Group, Row, RowCard } from '@/components/ui'
import { AttachmentTiles } from '@/features/attachments'
import { sectionLooks, useDeal, useDealLinks } from '@/features/current-deal'
import { FindingRows } from '@/features/findings'
import { RepairStatusChip } from '@/features/repairs'

/** What was wrong and what was done, to hold against what the walkthrough finds. */
export function RepairToVerify({ repair }: { repair: Repair }): ReactElement {
  const deal = useDeal()
  const { openRecord } = useDealLinks()
  return (
    <Group title="What to verify">
      <FindingRows findings={findingsAmong(deal, repair.findingIds)} />
      <RowCard>
        <Row
          {...sectionLooks.repairs}
          title="Repair"
          badge={<RepairStatusChip status={repair.status} />}
          onPress={() => openRecord('repairs', repair.id)}
        />
      </RowCard>
      <AttachmentTiles owner={{ repairId: repair.id }} />
    </Group>
  )
}
