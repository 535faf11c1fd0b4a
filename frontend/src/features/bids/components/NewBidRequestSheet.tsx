import { bidRequestForm, findingsAmong, requestBids, worstFirst } from '@deal-workspace/shared'
import { useRef, type ReactElement } from 'react'
import { FormSheet } from '@/components/form'
import { Button } from '@/components/ui'
import { useDeal, useDealLinks } from '@/features/current-deal'
import { useActionForm } from '@/features/workspace'
import { useSendRequest } from '../hooks/useSendRequest'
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
  const send = useSendRequest()
  const sendsNow = useRef(true)
  const form = useActionForm({
    schema: bidRequestForm(deal.workspace.country),
    values: { title: '', findingIds: findingIds ?? [], contractorIds: [], replyBy: '' },
    save: (values, write) => write(requestBids, { ...values, transactionId: deal.transaction.id }),
    onSaved(bidRequestId) {
      onCreated?.()
      openRecord('bids')
      if (sendsNow.current) send(bidRequestId)
    },
  })
  function save({ andSend }: { andSend: boolean }): Promise<void> {
    sendsNow.current = andSend
    return form.submit()
  }

  return (
    <FormSheet
      tall
      form={{ ...form, submit: () => save({ andSend: true }) }}
      title="New bid request"
      saveLabel="Create and send"
      secondary={
        <Button
          edits
          variant="text"
          label="Save for later"
          onPress={() => save({ andSend: false })}
        />
      }
    >
      <BidRequestFields
        control={form.control}
        findings={findingIds ? findingsAmong(deal, findingIds) : worstFirst(deal.findings)}
      />
    </FormSheet>
  )
}
