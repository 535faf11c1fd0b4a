import {
  bidRequestForm,
  dateAsTyped,
  editBidRequest,
  hasFixedFindings,
  invitedTo,
  worstFirst,
} from '@deal-workspace/shared'
import type { ReactElement } from 'react'
import { FormSheet } from '@/components/form'
import { useThisSheet } from '@/components/ui'
import { useDeal } from '@/features/current-deal'
import { useActionForm } from '@/features/workspace'
import { BidRequestFields } from './BidRequestFields'

export function EditBidRequestSheet({ bidRequestId }: { bidRequestId: string }): ReactElement {
  const deal = useDeal()
  const request = deal.bidRequests.find(({ id }) => id === bidRequestId)
  const { close } = useThisSheet()
  const form = useActionForm({
    schema: bidRequestForm(deal.workspace.country),
    values: {
      title: request?.title ?? '',
      findingIds: request?.findingIds ?? [],
      contractorIds: invitedTo(deal, bidRequestId),
      replyBy: dateAsTyped(request?.replyBy),
    },
    save: (values, write) =>
      write(editBidRequest, { ...values, bidRequestId, transactionId: deal.transaction.id }),
    onSaved: close,
  })
  return (
    <FormSheet tall form={form} title="Edit bid request">
      <BidRequestFields
        control={form.control}
        findings={request && hasFixedFindings(deal, request) ? null : worstFirst(deal.findings)}
      />
    </FormSheet>
  )
}
