import { phaseOf, requestSummary, type BidRequest, type DateString } from '@deal-workspace/shared'
import Plus from 'lucide-react-native/icons/plus'
import type { ReactElement } from 'react'
import { Button, EmptyState, Fab, ListPage, Page, Row, RowCard, useSheets } from '@/components/ui'
import { OnFocusedRecord, sectionLooks, useDeal, useDealLinks } from '@/features/current-deal'
import { PendingSync } from '@/features/sync'
import { useNow } from '@/features/workspace'
import { BidRequestSheet } from './BidRequestSheet'
import { BidSheet } from './BidSheet'
import { BidTable } from './BidTable'
import { NewBidRequestSheet } from './NewBidRequestSheet'
import { PhaseChip } from './PhaseChip'

function RequestCard({ request, today }: { request: BidRequest; today: DateString }): ReactElement {
  const deal = useDeal()
  const sheets = useSheets()
  return (
    <RowCard>
      <Row
        title={request.title}
        subtitle={requestSummary(deal, request)}
        badge={<PhaseChip phase={phaseOf(deal, request, today)} />}
        onPress={() => sheets.open(<BidRequestSheet bidRequestId={request.id} />)}
      >
        <PendingSync alone id={request.id} />
      </Row>
      <BidTable request={request} />
    </RowCard>
  )
}

function NoRequests({ onAdd }: { onAdd(): void }): ReactElement {
  const hasFindings = useDeal().findings.length > 0
  const { openRecord } = useDealLinks()
  return (
    <Page>
      <EmptyState
        icon={sectionLooks.bids.icon}
        title="No bid requests yet"
        text={
          hasFindings
            ? 'Choose findings, ask a few contractors, and compare their bids here.'
            : 'A bid request starts from inspection findings, so record those first.'
        }
      >
        {hasFindings ? (
          <Button edits icon={Plus} label="New bid request" onPress={onAdd} />
        ) : (
          <Button label="Go to Inspection" onPress={() => openRecord('inspection')} />
        )}
      </EmptyState>
    </Page>
  )
}

export function BidsSection(): ReactElement {
  const { bidRequests, bids } = useDeal()
  const today = useNow().date
  const sheets = useSheets()
  const add = (): void => sheets.open(<NewBidRequestSheet />)
  const open = (id: string): void =>
    sheets.open(
      bids.some((bid) => bid.id === id) ? (
        <BidSheet bidId={id} />
      ) : (
        <BidRequestSheet bidRequestId={id} />
      ),
    )
  return (
    <>
      <OnFocusedRecord section="bids" onOpen={open} />
      {bidRequests.length === 0 ? (
        <NoRequests onAdd={add} />
      ) : (
        <>
          <ListPage
            data={[...bidRequests].sort((left, right) =>
              right.createdAt.localeCompare(left.createdAt),
            )}
            keyExtractor={({ id }) => id}
            renderItem={({ item }) => <RequestCard request={item} today={today} />}
          />
          <Fab edits label="New bid request" icon={Plus} onPress={add} />
        </>
      )}
    </>
  )
}
