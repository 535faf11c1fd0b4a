import {
  addDeadline,
  deadlineAsTyped,
  deadlineForm,
  editDeadline,
  wordReminderOffset,
  type DeadlineInput,
  type TypedDeadline,
} from '@deal-workspace/shared'
import type { ReactElement } from 'react'
import { useController, type Control } from 'react-hook-form'
import { digitsFirst, FormSheet, FormText } from '@/components/form'
import { Notice, PickerField, useSheets, useThisSheet } from '@/components/ui'
import { useDeal } from '@/features/current-deal'
import { useActionForm } from '@/features/workspace'
import { useConfirmDateMoves } from '../hooks/useConfirmDateMoves'
import { ReminderOffsetSheet } from './ReminderOffsetSheet'
import { TimingFields } from './TimingFields'

interface ReminderFieldProps {
  control: Control<TypedDeadline, unknown, DeadlineInput>
}

function ReminderField({ control }: ReminderFieldProps): ReactElement {
  const sheets = useSheets()
  const {
    field: { value, onChange },
  } = useController({ control, name: 'reminderMinutes' })
  return (
    <PickerField
      label="Reminder"
      value={value === null ? null : wordReminderOffset(value)}
      placeholder="No reminder"
      onClear={() => onChange(null)}
      onPress={() =>
        sheets.open(<ReminderOffsetSheet title="Reminder" minutes={value} onPick={onChange} />)
      }
    />
  )
}

/** Edits the deadline that it is given, or adds one. */
export function DeadlineFormSheet({ deadlineId }: { deadlineId?: string }): ReactElement {
  const deal = useDeal()
  const { close } = useThisSheet()
  const confirmDateMoves = useConfirmDateMoves()
  const deadline = deal.deadlines.find(({ id }) => id === deadlineId)
  const transactionId = deal.transaction.id
  const form = useActionForm<TypedDeadline, DeadlineInput, unknown>({
    schema: deadlineForm(deal.workspace.country),
    values: deadlineAsTyped(deal, deadline),
    async save(values, write) {
      if (!deadlineId) return write(addDeadline, { ...values, transactionId })
      const input = { ...values, transactionId, deadlineId }
      const isConfirmed = await confirmDateMoves(editDeadline, input, deadlineId)
      return isConfirmed ? write(editDeadline, input) : null
    },
    onSaved: close,
  })
  const { control } = form
  return (
    <FormSheet
      tall
      form={form}
      title={deadlineId ? 'Edit deadline' : 'New deadline'}
      saveLabel="Save deadline"
    >
      <FormText control={control} name="title" label="Title" />
      {deadline && deadline.status !== 'open' ? (
        <Notice text={`It is ${deadline.status}, so its date stays. Reopen it to change that.`} />
      ) : (
        <TimingFields control={control} deadline={deadline} />
      )}
      <FormText
        {...digitsFirst}
        control={control}
        name="cutoffTime"
        label="Cutoff time"
        placeholder="End of the day"
        hint="Optional, such as 5 PM."
      />
      <ReminderField control={control} />
    </FormSheet>
  )
}
