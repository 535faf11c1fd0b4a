import { liveDeadlines } from '@deal-workspace/shared'
import type { ReactElement } from 'react'
import { Button, Group, Row, RowCard } from '@/components/ui'
import { useDeal, useDealLinks } from '@/features/current-deal'
import { useNow } from '@/features/workspace'
import { DeadlineRow } from './DeadlineRow'

/** The deal's most urgent open deadlines, as a titled group. Without a limit, all of them. */
export function NextDeadlines({ limit }: { limit?: number }): ReactElement {
  const live = liveDeadlines(useDeal())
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
          <Row
            title="Nothing is due"
            subtitle="Contingencies and the closing date become deadlines."
            onPress={showAll}
          />
        )}
      </RowCard>
    </Group>
  )
}
