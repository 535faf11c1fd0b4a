import { countOf, formatDate, type BidRequest } from '@deal-workspace/shared'
import Plus from 'lucide-react-native/icons/plus'
import type { ReactElement } from 'react'
import { Button, EmptyState, Fab, ListPage, Page, Row, RowCard, useSheets } from '@/components/ui'
import { OnFocusedRecord, sectionLooks, useDeal, useDealLinks } from '@/features/current-deal'
import { BidRequestSheet } from './BidRequestSheet'
import { BidSheet } from './BidSheet'
import { BidTable } from './BidTable'
import { NewBidRequestSheet } from './NewBidRequestSheet'

function RequestCard({ request }: { request: BidRequest }): ReactElement {
  const sheets = useSheets()
  const { id, title, findingIds, replyBy } = request
  return (
    <RowCard>
      <Row
        title={title}
        subtitle={[
          countOf(findingIds.length, 'finding'),
          replyBy && `Reply by ${formatDate(replyBy, 'short')}`,
        ]
          .filter(Boolean)
          .join(' · ')}
        onPress={() => sheets.open(<BidRequestSheet bidRequestId={id} />)}
      />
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
            renderItem={({ item }) => <RequestCard request={item} />}
          />
          <Fab edits label="New bid request" icon={Plus} onPress={add} />
        </>
      )}
    </>
  )
}
