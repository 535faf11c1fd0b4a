import {
  bidStatusLabels,
  compareBids,
  countOf,
  deleteBid,
  findingsAmong,
  formatMoney,
  repairStatusLabels,
} from '@deal-workspace/shared'
import User from 'lucide-react-native/icons/user'
import type { ReactElement } from 'react'
import { ClosesItself } from '@/components/ClosesItself'
import {
  Button,
  Figure,
  Group,
  Inline,
  Row,
  RowCard,
  Sheet,
  Text,
  useSheets,
} from '@/components/ui'
import { sectionLooks, useDeal, useDealLinks } from '@/features/current-deal'
import { DeleteRecordSheet, FindingRows, RecordTools } from '@/features/findings'
import { ApproveSheet, WithdrawSheet } from './ApprovalSheets'
import { BidFormSheet } from './BidFormSheet'
import { BidMarks, marksOf } from './BidMarks'

export function BidSheet({ bidId }: { bidId: string }): ReactElement {
  const deal = useDeal()
  const sheets = useSheets()
  const { openDocument, openPerson, openRecord } = useDealLinks()
  const bidRequestId = deal.bids.find(({ id }) => id === bidId)?.bidRequestId
  const request = deal.bidRequests.find(({ id }) => id === bidRequestId)
  const compared = request && compareBids(deal, request).find(({ bid }) => bid.id === bidId)
  const contractor = deal.people.find(({ id }) => id === compared?.bid.contractorId)
  if (!compared || !contractor) return <ClosesItself />

  const { bid, leftOut } = compared
  const quote = deal.documents.find(({ id }) => id === bid.documentId)
  const repair = deal.repairs.find((candidate) => candidate.bidId === bidId)
  const footers = {
    received: (
      <Button edits label="Approve bid" onPress={() => sheets.open(<ApproveSheet bid={bid} />)} />
    ),
    approved:
      repair?.status === 'complete' ? (
        <Text variant="small">The repair is complete. Reopen it to withdraw this approval.</Text>
      ) : (
        <Button
          edits
          variant="destructive"
          label="Withdraw approval"
          onPress={() => sheets.open(<WithdrawSheet bid={bid} />)}
        />
      ),
    rejected: <Text variant="small">To choose this bid, withdraw the other approval first.</Text>,
  }
  const received = bid.status === 'received' ? [{ label: bidStatusLabels.received }] : []

  return (
    <Sheet title={`Bid from ${contractor.name}`} footer={footers[bid.status]}>
      <RecordTools
        noun="bid"
        editSheet={<BidFormSheet bidRequestId={request.id} bidId={bidId} />}
        deleteSheet={
          <DeleteRecordSheet
            type="bid"
            id={bidId}
            action={deleteBid}
            whenHeld="It is approved, and its repair depends on it. Withdraw the approval first."
          />
        }
      >
        <BidMarks marks={[...received, ...marksOf(compared)]} />
      </RecordTools>
      <Inline wrap>
        <Figure label="Amount" value={formatMoney(bid.amountCents, deal.workspace.country)} />
        <Figure label="Takes" value={countOf(bid.durationDays, 'day')} />
      </Inline>
      {bid.notes ? <Text selectable>{bid.notes}</Text> : null}
      <RowCard>
        {repair && (
          <Row
            {...sectionLooks.repairs}
            title={`Repair: ${repairStatusLabels[repair.status]}`}
            subtitle={repair.title}
            onPress={() => openRecord('repairs', repair.id)}
          />
        )}
        <Row
          {...sectionLooks.bids}
          title="Bid request"
          subtitle={request.title}
          onPress={() => openRecord('bids', request.id)}
        />
        {quote && (
          <Row
            {...sectionLooks.documents}
            title="Quote"
            subtitle={quote.title}
            onPress={() => openDocument(quote.id)}
          />
        )}
        <Row
          icon={User}
          title="Contractor"
          subtitle={[contractor.name, contractor.company].filter(Boolean).join(' · ')}
          onPress={() => openPerson(contractor.id)}
        />
      </RowCard>
      {leftOut.length > 0 && (
        <Group title="Leaves out">
          <FindingRows findings={leftOut} />
        </Group>
      )}
      <Group title="Covers">
        <FindingRows findings={findingsAmong(deal, bid.findingIds)} />
      </Group>
    </Sheet>
  )
}
