import { amountAsTyped, creditFinding, creditForm } from '@deal-workspace/shared'
import type { ReactElement } from 'react'
import { FormAmount, FormSheet } from '@/components/form'
import { Notice, useThisSheet } from '@/components/ui'
import { useDeal } from '@/features/current-deal'
import { useActionForm } from '@/features/workspace'

export function CreditSheet({ findingId }: { findingId: string }): ReactElement {
  const { findings, repairs, transaction } = useDeal()
  const finding = findings.find(({ id }) => id === findingId)
  const { close } = useThisSheet()
  const form = useActionForm({
    schema: creditForm,
    values: { creditCents: amountAsTyped(finding?.creditCents) },
    save: (values, write) =>
      write(creditFinding, { ...values, findingId, transactionId: transaction.id }),
    onSaved: close,
  })
  return (
    <FormSheet form={form} title="Agreed credit" subtitle={finding?.title} saveLabel="Save credit">
      {repairs.some(({ findingIds }) => findingIds.includes(findingId)) && (
        <Notice
          tone="warning"
          text="This finding also has a repair. Check that the seller does not pay twice."
        />
      )}
      <FormAmount
        autoFocus
        control={form.control}
        name="creditCents"
        label="Credit amount"
        hint="The terms change only when an amendment is accepted."
        onSubmitEditing={form.submit}
      />
    </FormSheet>
  )
}
