import {
  countRollLabels,
  countUnitLabels,
  rollApplies,
  setCounting,
  termsSchema,
} from '@deal-workspace/shared'
import type { ReactElement } from 'react'
import { useWatch } from 'react-hook-form'
import { FormChoice, FormSheet } from '@/components/form'
import { choicesFrom, useThisSheet } from '@/components/ui'
import { useDeal } from '@/features/current-deal'
import { useActionForm } from '@/features/workspace'
import { useConfirmDateMoves } from '../hooks/useConfirmDateMoves'

const countingForm = termsSchema.pick({ countUnit: true, countRoll: true })

export function CountingSheet(): ReactElement {
  const { transactionId, countUnit, countRoll } = useDeal().terms
  const { close } = useThisSheet()
  const confirmDateMoves = useConfirmDateMoves()
  const form = useActionForm({
    schema: countingForm,
    values: { countUnit, countRoll },
    async save(values, write) {
      const input = { ...values, transactionId }
      return (await confirmDateMoves(setCounting, input)) ? write(setCounting, input) : null
    },
    onSaved: close,
  })
  const { control } = form
  const chosenUnit = useWatch({ control, name: 'countUnit' })
  return (
    <FormSheet
      form={form}
      title="How this deal counts days"
      subtitle="Pick what the contract says. The starting day is day 0."
      saveLabel="Save counting"
    >
      <FormChoice
        control={control}
        name="countUnit"
        label="Days that count"
        choices={choicesFrom(countUnitLabels)}
      />
      <FormChoice
        control={control}
        name="countRoll"
        label="On a weekend or holiday"
        hint={
          rollApplies(chosenUnit)
            ? 'Where a count of calendar days goes when it ends on one.'
            : 'Only for a deadline that counts calendar days on its own.'
        }
        choices={choicesFrom(countRollLabels)}
      />
    </FormSheet>
  )
}
