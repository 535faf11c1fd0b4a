import { bidRequestForm, findingsAmong, requestBids, worstFirst } from '@deal-workspace/shared'
import type { ReactElement } from 'react'
import { FormSheet } from '@/components/form'
import { useDeal, useDealLinks } from '@/features/current-deal'
import { useActionForm } from '@/features/workspace'
import { BidRequestFields } from './BidRequestFields'

interface NewBidRequestSheetProps {
  /** Those already selected. With none, the sheet lists every finding. */
  findingIds?: string[]
  onCreated?(): void
}

export function NewBidRequestSheet({
  findingIds,
  onCreated,
}: NewBidRequestSheetProps): ReactElement {
  const deal = useDeal()
  const { openRecord } = useDealLinks()
  const form = useActionForm({
    schema: bidRequestForm(deal.workspace.country),
    values: { title: '', findingIds: findingIds ?? [], contractorIds: [], replyBy: '' },
    save: (values, write) => write(requestBids, { ...values, transactionId: deal.transaction.id }),
    onSaved() {
      onCreated?.()
      openRecord('bids')
    },
  })
  return (
    <FormSheet tall form={form} title="New bid request" saveLabel="Create request">
      <BidRequestFields
        control={form.control}
        findings={findingIds ? findingsAmong(deal, findingIds) : worstFirst(deal.findings)}
      />
    </FormSheet>
  )
}
