import { deleteBidRequest, findingsAmong, formatDate } from '@deal-workspace/shared'
import type { ReactElement } from 'react'
import { Group, RowCard, Sheet, Text } from '@/components/ui'
import { useDeal } from '@/features/current-deal'
import { DeleteRecordSheet, FindingRows, GoneSheet, RecordTools } from '@/features/findings'
import { BidTable } from './BidTable'
import { EditBidRequestSheet } from './EditBidRequestSheet'

export function BidRequestSheet({ bidRequestId }: { bidRequestId: string }): ReactElement {
  const deal = useDeal()
  const request = deal.bidRequests.find(({ id }) => id === bidRequestId)
  if (!request) return <GoneSheet noun="bid request" />
  return (
    <Sheet title={request.title} subtitle="Bid request">
      <RecordTools
        noun="bid request"
        editSheet={<EditBidRequestSheet bidRequestId={bidRequestId} />}
        deleteSheet={
          <DeleteRecordSheet
            type="bidRequest"
            id={bidRequestId}
            action={deleteBidRequest}
            whenHeld="One of its bids is approved, and a repair depends on it. Withdraw the approval first."
          />
        }
      >
        {request.replyBy ? (
          <Text variant="small">Reply by {formatDate(request.replyBy, 'weekday')}</Text>
        ) : null}
      </RecordTools>
      <RowCard>
        <BidTable request={request} />
      </RowCard>
      <Group title="Findings">
        <FindingRows findings={findingsAmong(deal, request.findingIds)} />
      </Group>
    </Sheet>
  )
}
