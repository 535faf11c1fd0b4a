import {
  amountAsTyped,
  bidForm,
  editBid,
  findingsAmong,
  recordBid,
  type Outcome,
} from '@deal-workspace/shared'
import type { ReactElement } from 'react'
import { FormAmount, FormSheet, FormText } from '@/components/form'
import { Inline, Stack, useThisSheet } from '@/components/ui'
import { useDeal } from '@/features/current-deal'
import { FormDocument } from '@/features/documents'
import { FormFindings } from '@/features/findings'
import { FormPerson } from '@/features/people'
import { useActionForm } from '@/features/workspace'

interface BidFormSheetProps {
  bidRequestId: string
  /** Edits this bid. Without it, a new one is recorded. */
  bidId?: string
  contractorId?: string
}

export function BidFormSheet({
  bidRequestId,
  bidId,
  contractorId,
}: BidFormSheetProps): ReactElement {
  const deal = useDeal()
  const transactionId = deal.transaction.id
  const request = deal.bidRequests.find(({ id }) => id === bidRequestId)
  const bid = deal.bids.find(({ id }) => id === bidId)
  const asked = request?.findingIds ?? []
  const { close } = useThisSheet()
  const form = useActionForm({
    schema: bidForm,
    values: {
      contractorId: bid?.contractorId ?? contractorId ?? null,
      amountCents: amountAsTyped(bid?.amountCents),
      durationDays: String(bid?.durationDays ?? ''),
      notes: bid?.notes ?? '',
      documentId: bid?.documentId ?? null,
      findingIds: bid?.findingIds ?? asked,
    },
    save: (values, write): Promise<Outcome<unknown>> =>
      bidId
        ? write(editBid, { ...values, bidId, transactionId })
        : write(recordBid, { ...values, bidRequestId, transactionId }),
    onSaved: close,
  })
  const { control } = form
  return (
    <FormSheet
      tall
      form={form}
      title={bidId ? 'Edit bid' : 'Record a bid'}
      subtitle={request?.title}
      saveLabel="Save bid"
    >
      <FormPerson control={control} name="contractorId" label="Contractor" role="contractor" />
      <Inline alignTop>
        <Stack style={{ flex: 3 }}>
          <FormAmount control={control} name="amountCents" label="Amount" />
        </Stack>
        <Stack style={{ flex: 2 }}>
          <FormText
            control={control}
            name="durationDays"
            label="Days of work"
            inputMode="numeric"
          />
        </Stack>
      </Inline>
      {asked.length > 1 && (
        <FormFindings
          control={control}
          name="findingIds"
          label="Covers"
          hint="Untick what the bid leaves out."
          findings={findingsAmong(deal, asked)}
        />
      )}
      <FormDocument control={control} name="documentId" label="Quote" category="bid" />
      <FormText control={control} name="notes" label="Notes" multiline />
    </FormSheet>
  )
}
