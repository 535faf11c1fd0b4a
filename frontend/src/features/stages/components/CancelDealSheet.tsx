import { cancelDeal, cancellationForm } from '@deal-workspace/shared'
import type { ReactElement } from 'react'
import { FormSheet, FormText } from '@/components/form'
import { Text, useThisSheet } from '@/components/ui'
import { useDealPlace } from '@/features/current-deal'
import { useActionForm } from '@/features/workspace'

export function CancelDealSheet(): ReactElement {
  const { transactionId } = useDealPlace()
  const { close } = useThisSheet()
  const form = useActionForm({
    schema: cancellationForm,
    values: { cancelReason: '' },
    save: (values, write) => write(cancelDeal, { transactionId, ...values }),
    onSaved: close,
  })
  return (
    <FormSheet form={form} title="Cancel this deal" saveLabel="Cancel deal" destructive>
      <Text>
        Its records stay, and its deadlines stop counting. You can undo this from the stage bar.
      </Text>
      <FormText
        control={form.control}
        name="cancelReason"
        label="Reason"
        autoFocus
        onSubmitEditing={() => void form.submit()}
      />
    </FormSheet>
  )
}
