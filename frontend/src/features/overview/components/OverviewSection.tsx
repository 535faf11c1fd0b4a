import { needsAttention } from '@deal-workspace/shared'
import type { ReactElement } from 'react'
import { Group, Page } from '@/components/ui'
import { AssigneeRow } from '@/features/assignment'
import { ConcernRows, useDeal } from '@/features/current-deal'
import { NextDeadlines } from '@/features/deadlines'
import { CancelledNotice, OtherDealsGroup } from '@/features/other-deals'
import { ParticipantsGroup } from '@/features/people'
import { RepairTotals } from '@/features/repairs'
import { useNow } from '@/features/workspace'
import { DealSummaryCard } from './DealSummaryCard'

export function OverviewSection(): ReactElement {
  const deal = useDeal()
  const concerns = needsAttention(deal, useNow())
  return (
    <Page>
      <CancelledNotice />
      <DealSummaryCard />
      <AssigneeRow />
      {concerns.length > 0 && (
        <Group title="Needs attention">
          <ConcernRows concerns={concerns} />
        </Group>
      )}
      <NextDeadlines limit={3} />
      <RepairTotals />
      <ParticipantsGroup />
      <OtherDealsGroup />
    </Page>
  )
}
