import {
  dateAsTyped,
  editRepair,
  repairForm,
  repairWarning,
  sideLabels,
  parseDate,
  type Repair,
} from '@deal-workspace/shared'
import type { ReactElement } from 'react'
import { useWatch } from 'react-hook-form'
import { FormChoice, FormDate, FormSheet, FormText } from '@/components/form'
import { choicesFrom, Notice, useThisSheet } from '@/components/ui'
import { useDeal } from '@/features/current-deal'
import { useActionForm, useNow } from '@/features/workspace'

export function EditRepairSheet({ repair }: { repair: Repair }): ReactElement {
  const deal = useDeal()
  const { country } = deal.workspace
  const { date: today } = useNow()
  const { close } = useThisSheet()
  const form = useActionForm({
    schema: repairForm(country),
    values: {
      title: repair.title,
      scheduledDate: dateAsTyped(repair.scheduledDate),
      payer: repair.payer,
      notes: repair.notes ?? '',
    },
    save: (values, write) =>
      write(editRepair, { ...values, repairId: repair.id, transactionId: repair.transactionId }),
    onSaved: close,
  })
  const { control } = form
  const typed = parseDate(useWatch({ control, name: 'scheduledDate' }), country)
  const warning = typed.ok && repairWarning(deal, { ...repair, scheduledDate: typed.value }, today)

  return (
    <FormSheet form={form} title="Edit repair" saveLabel="Save repair">
      <FormDate control={control} name="scheduledDate" label="Scheduled date" />
      {warning && <Notice tone="warning" text={warning.text} />}
      <FormChoice
        control={control}
        name="payer"
        label="Who pays"
        choices={choicesFrom(sideLabels)}
      />
      <FormText control={control} name="title" label="Title" />
      <FormText control={control} name="notes" label="Notes" multiline />
    </FormSheet>
  )
}
