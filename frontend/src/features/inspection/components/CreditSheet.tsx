import { amountAsTyped, creditFinding, creditForm } from '@deal-workspace/shared'
import type { ReactElement } from 'react'
import { FormAmount, FormSheet } from '@/components/form'
import { useThisSheet } from '@/components/ui'
import { useDeal } from '@/features/current-deal'
import { useActionForm } from '@/features/workspace'

export function CreditSheet({ findingId }: { findingId: string }): ReactElement {
  const { findings, transaction } = useDeal()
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
