import {
  deleteBidRequest,
  findingsAmong,
  formatDate,
  formatInstant,
  markRequestSent,
  phaseOf,
} from '@deal-workspace/shared'
import Share from 'lucide-react-native/icons/share'
import type { ReactElement } from 'react'
import { ClosesItself } from '@/components/ClosesItself'
import { Button, Group, Inline, RowCard, Sheet, Text } from '@/components/ui'
import { useDeal, useDealAction } from '@/features/current-deal'
import { DeleteRecordSheet, FindingRows, RecordTools } from '@/features/findings'
import { useNow } from '@/features/workspace'
import { useSendRequest } from '../hooks/useSendRequest'
import { BidTable } from './BidTable'
import { EditBidRequestSheet } from './EditBidRequestSheet'
import { PhaseChip } from './PhaseChip'

export function BidRequestSheet({ bidRequestId }: { bidRequestId: string }): ReactElement {
  const deal = useDeal()
  const today = useNow().date
  const send = useSendRequest()
  const markSent = useDealAction(markRequestSent)
  const request = deal.bidRequests.find(({ id }) => id === bidRequestId)
  if (!request) return <ClosesItself />

  const { title, sentAt, replyBy, findingIds } = request
  const footer = (
    <Inline wrap>
      <Button
        edits
        variant="text"
        label={sentAt ? 'Mark not sent' : 'Mark as sent'}
        onPress={() => markSent({ bidRequestId, isSent: !sentAt })}
      />
      <Button
        grow
        variant={sentAt ? 'outline' : 'filled'}
        icon={Share}
        label={sentAt ? 'Send again' : 'Send PDF'}
        onPress={() => send(bidRequestId)}
      />
    </Inline>
  )
  return (
    <Sheet
      title={title}
      subtitle={sentAt ? `Sent ${formatInstant(sentAt, deal.workspace.timeZone)}` : 'Bid request'}
      footer={footer}
    >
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
        <PhaseChip phase={phaseOf(deal, request, today)} />
        {replyBy ? <Text variant="small">Reply by {formatDate(replyBy, 'weekday')}</Text> : null}
      </RecordTools>
      <RowCard>
        <BidTable request={request} />
      </RowCard>
      <Group title="Findings">
        <FindingRows findings={findingsAmong(deal, findingIds)} />
      </Group>
    </Sheet>
  )
}
