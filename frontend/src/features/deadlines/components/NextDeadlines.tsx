import { isActiveStage, liveDeadlines, type Deal } from '@deal-workspace/shared'
import type { ReactElement } from 'react'
import { Button, Group, Row, RowCard } from '@/components/ui'
import { useDeal, useDealLinks } from '@/features/current-deal'
import { useNow } from '@/features/workspace'
import { DeadlineRow } from './DeadlineRow'

function whyNothingIsDue({ transaction: { stage }, deadlines }: Deal): string {
  if (!isActiveStage(stage)) return `The deal is ${stage}.`
  return deadlines.length > 0 && deadlines.every(({ status }) => status !== 'open')
    ? 'Every deadline is done or waived.'
    : 'Contingencies and the closing date become deadlines.'
}

/** The deal's most urgent open deadlines, as a titled group. Without a limit, all of them. */
export function NextDeadlines({ limit }: { limit?: number }): ReactElement {
  const deal = useDeal()
  const live = liveDeadlines(deal)
  const now = useNow()
  const { openRecord } = useDealLinks()
  const showAll = (): void => openRecord('deadlines')
  const shown = live.slice(0, limit)
  return (
    <Group
      title="Next deadlines"
      aside={
        shown.length < live.length && (
          <Button compact variant="text" label={`See all ${live.length}`} onPress={showAll} />
        )
      }
    >
      <RowCard>
        {shown.map((deadline) => (
          <DeadlineRow key={deadline.id} brief deadline={deadline} now={now} />
        ))}
        {live.length === 0 && (
          <Row title="Nothing is due" subtitle={whyNothingIsDue(deal)} onPress={showAll} />
        )}
      </RowCard>
    </Group>
  )
}
