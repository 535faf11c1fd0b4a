import {
  MINUTES_PER_DAY,
  reminderMinutesField,
  typedWholeNumber,
  wordReminderOffset,
} from '@deal-workspace/shared'
import { useState, type ReactElement } from 'react'
import { z } from 'zod'
import { Button, Choices, Group, Inline, Sheet, TextField, useThisSheet } from '@/components/ui'

const usualOffsets = [0, 1, 2, 3, 7].map((days) => ({
  value: days * MINUTES_PER_DAY,
  label: wordReminderOffset(days * MINUTES_PER_DAY),
}))

const units = [
  { value: MINUTES_PER_DAY, label: 'Days' },
  { value: 60, label: 'Hours' },
  { value: 1, label: 'Minutes' },
]

interface ReminderOffsetSheetProps {
  title: string
  minutes: number | null
  onPick(minutes: number): unknown
}

export function ReminderOffsetSheet({
  title,
  minutes,
  onPick,
}: ReminderOffsetSheetProps): ReactElement {
  const { close } = useThisSheet()
  const [amount, setAmount] = useState('')
  const [unit, setUnit] = useState(MINUTES_PER_DAY)
  const [error, setError] = useState<string>()

  async function pick(picked: number | null): Promise<void> {
    if (picked !== null) await onPick(picked)
    close()
  }

  async function pickTyped(): Promise<void> {
    const parsed = typedWholeNumber(z.int())
      .transform((count) => count * unit)
      .pipe(reminderMinutesField)
      .safeParse(amount)
    if (parsed.success) await pick(parsed.data)
    else setError(parsed.error.issues[0]?.message)
  }

  return (
    <Sheet title={title} subtitle="Counted back from 9:00 AM on the due day.">
      <Choices edits label={title} choices={usualOffsets} value={minutes} onChange={pick} />
      <Group title="Or your own">
        <TextField
          label="How long before"
          keyboardType="number-pad"
          value={amount}
          onChangeText={setAmount}
          error={error}
        />
        <Inline wrap spread>
          <Choices edits label="Unit" choices={units} value={unit} onChange={setUnit} />
          <Button edits compact variant="outline" label="Set" onPress={pickTyped} />
        </Inline>
      </Group>
    </Sheet>
  )
}
