import { requestSummary } from '@deal-workspace/shared'
import type { ReactElement } from 'react'
import { Button, EmptyState, Row, RowCard, Sheet } from '@/components/ui'
import { useSendRequest } from '@/features/bids'
import { sectionLooks, useDeal, useDealLinks } from '@/features/current-deal'

export function BidRequestChoiceSheet(): ReactElement {
  const deal = useDeal()
  const send = useSendRequest()
  const { openRecord } = useDealLinks()
  return (
    <Sheet title="Bid request">
      {deal.bidRequests.length === 0 ? (
        <EmptyState
          icon={sectionLooks.bids.icon}
          title="No bid requests yet"
          text="Choose findings in Inspection, then request bids on them."
        >
          <Button label="Open Inspection" onPress={() => openRecord('inspection')} />
        </EmptyState>
      ) : (
        <RowCard>
          {deal.bidRequests.map((request) => (
            <Row
              key={request.id}
              title={request.title}
              subtitle={requestSummary(deal, request)}
              onPress={() => send(request.id)}
            />
          ))}
        </RowCard>
      )}
    </Sheet>
  )
}
