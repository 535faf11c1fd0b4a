import { countOf } from '@deal-workspace/shared'
import type { ReactElement } from 'react'
import { JobProgress, useJob } from '@/components/job'
import { Button, Chip, messageOf, Notice, Row, RowCard, Sheet, useThisSheet } from '@/components/ui'
import { copyDeals, type CopiedDeal, type CopyOrder } from '../copyDeals'

function DealRow({ deal }: { deal: CopiedDeal }): ReactElement {
  const title = deal.address
  if ('problem' in deal) {
    return (
      <Row title={title} subtitle={deal.problem} badge={<Chip tone="bad" label="Not copied" />} />
    )
  }
  if (deal.wasThere) return <Row title={title} badge={<Chip label="Already there" />} />
  const moved = deal.moves.length
  return (
    <Row
      title={title}
      subtitle={moved > 0 ? `${countOf(moved, 'date')} recounted, listed in Activity` : null}
      badge={<Chip tone="good" label="Copied" />}
    />
  )
}

interface CopyReportSheetProps {
  order: CopyOrder
  targetName: string
}

/** Copies the deals from when it opens, then says what became of each. */
export function CopyReportSheet({ order, targetName }: CopyReportSheetProps): ReactElement {
  const { close } = useThisSheet()
  const { progress, end } = useJob((report) => copyDeals(order, report))
  if (!end) return <JobProgress title={`Copying to ${targetName}`} progress={progress} />

  const deals = 'result' in end ? end.result : []
  const count = deals.filter((deal) => 'wasThere' in deal && !deal.wasThere).length
  return (
    <Sheet
      title={count > 0 ? `${countOf(count, 'deal')} copied` : 'Nothing was copied'}
      subtitle={count > 0 ? `To ${targetName}, assigned to you` : undefined}
      footer={<Button label="Done" onPress={close} />}
    >
      {'error' in end && <Notice tone="bad" text={messageOf(end.error)} />}
      {deals.length > 0 && (
        <RowCard>
          {deals.map((deal) => (
            <DealRow key={deal.id} deal={deal} />
          ))}
        </RowCard>
      )}
    </Sheet>
  )
}
