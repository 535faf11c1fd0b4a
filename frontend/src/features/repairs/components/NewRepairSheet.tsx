import { addRepair, newRepairForm, repairableFindings, worstFirst } from '@deal-workspace/shared'
import { useState, type ReactElement } from 'react'
import { FormSheet } from '@/components/form'
import { useThisSheet } from '@/components/ui'
import { useDeal, useDealLinks } from '@/features/current-deal'
import { FormFindings } from '@/features/findings'
import { useActionForm } from '@/features/workspace'

const nothingChosen = { findingIds: [] }

export function NewRepairSheet(): ReactElement {
  const deal = useDeal()
  const { close } = useThisSheet()
  const { openRecord } = useDealLinks()
  // Held still, so that the chosen rows do not vanish between the save and the sheet closing.
  const [findings] = useState(() => worstFirst(repairableFindings(deal)))
  const form = useActionForm({
    schema: newRepairForm,
    values: nothingChosen,
    save: (values, write) => write(addRepair, { ...values, transactionId: deal.transaction.id }),
    onSaved({ id }) {
      close()
      openRecord('repairs', id)
    },
  })

  return (
    <FormSheet
      form={form}
      title="New repair"
      subtitle="Work that the seller arranges, without a bid"
      saveLabel="Save repair"
    >
      <FormFindings
        control={form.control}
        name="findingIds"
        label="Findings to repair"
        findings={findings}
      />
    </FormSheet>
  )
}
