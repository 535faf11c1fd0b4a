import { addRepair, newRepairForm, repairableFindings } from '@deal-workspace/shared'
import { useState, type ReactElement } from 'react'
import { useController } from 'react-hook-form'
import { FormSheet } from '@/components/form'
import { Checkbox, Field, Stack, useThisSheet } from '@/components/ui'
import { useDeal, useDealLinks } from '@/features/current-deal'
import { useActionForm } from '@/features/workspace'

const nothingChosen = { findingIds: [] }

export function NewRepairSheet(): ReactElement {
  const deal = useDeal()
  const { close } = useThisSheet()
  const { openRecord } = useDealLinks()
  // Held still, so that the chosen rows do not vanish between the save and the sheet closing.
  const [findings] = useState(() => repairableFindings(deal))
  const form = useActionForm({
    schema: newRepairForm,
    values: nothingChosen,
    save: (values, write) => write(addRepair, { ...values, transactionId: deal.transaction.id }),
    onSaved({ id }) {
      close()
      openRecord('repairs', id)
    },
  })
  const { field, fieldState } = useController({ control: form.control, name: 'findingIds' })
  const choose = (findingId: string, isChosen: boolean): void =>
    field.onChange(
      isChosen ? [...field.value, findingId] : field.value.filter((id) => id !== findingId),
    )

  return (
    <FormSheet
      form={form}
      title="New repair"
      subtitle="Work that the seller arranges, without a bid"
      saveLabel="Save repair"
    >
      <Field label="Findings to repair" error={fieldState.error?.message}>
        <Stack gap="none">
          {findings.map(({ id, title, location }) => (
            <Checkbox
              key={id}
              edits
              showsLabel
              label={location ? `${title} · ${location}` : title}
              checked={field.value.includes(id)}
              onChange={(isChosen) => choose(id, isChosen)}
            />
          ))}
        </Stack>
      </Field>
    </FormSheet>
  )
}
