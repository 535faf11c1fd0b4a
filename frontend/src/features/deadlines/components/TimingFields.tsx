import {
  contingencyOf,
  countedDate,
  countRollLabels,
  countUnitLabels,
  deadlineForm,
  directionLabels,
  formatDate,
  rollApplies,
  timingLabels,
  workingOf,
  type Deadline,
  type DeadlineInput,
  type TypedDeadline,
} from '@deal-workspace/shared'
import { useMemo, useState, type ReactElement } from 'react'
import { useWatch, type Control } from 'react-hook-form'
import { FormChoice, FormDate, FormText } from '@/components/form'
import { Button, Card, choicesFrom, Inline, Text } from '@/components/ui'
import { useDeal } from '@/features/current-deal'
import { wordMove } from './DateMovesSheet'
import { DayOffChips } from './DayOffChips'

interface TimingProps {
  control: Control<TypedDeadline, unknown, DeadlineInput>
  deadline: Deadline | undefined
}

const sameAsDeal = { value: null, label: 'Same as the deal' }

/** The date that the form would save, beside the one that it replaces. */
function DatePreview({ control, deadline }: TimingProps): ReactElement | null {
  const deal = useDeal()
  const { country } = deal.workspace
  const schema = useMemo(() => deadlineForm(country), [country])
  // A title or cutoff that is not valid yet must not hide the date.
  const due = schema.safeParse({ ...useWatch({ control }), title: '-', cutoffTime: '' }).data?.due
  if (due === undefined) return null
  const isFixed = typeof due === 'string'
  const date = isFixed ? due : countedDate(due, deal)
  const replaced = deadline?.dueDate !== date && deadline?.dueDate
  if (isFixed && !replaced) {
    return (
      <Inline wrap gap="xs">
        <DayOffChips date={due} />
      </Inline>
    )
  }
  return (
    <Card role="status">
      <Text variant="strong" tone="accent">
        {replaced ? wordMove(replaced, date) : date ? formatDate(date, 'full') : 'No date yet'}
      </Text>
      {!isFixed && <Text variant="small">{workingOf(due, deal)}</Text>}
      <Inline wrap gap="xs">
        {date && <DayOffChips date={date} />}
      </Inline>
    </Card>
  )
}

function OwnCounting({ control }: Pick<TimingProps, 'control'>): ReactElement {
  const { terms } = useDeal()
  const [countUnit, countRoll] = useWatch({ control, name: ['countUnit', 'countRoll'] })
  const [isShown, setShown] = useState(countUnit !== null || countRoll !== null)
  if (!isShown) {
    return (
      <Inline>
        <Button
          edits
          compact
          variant="text"
          label="Count this one differently"
          onPress={() => setShown(true)}
        />
      </Inline>
    )
  }
  return (
    <>
      <FormChoice<TypedDeadline, DeadlineInput, string | null>
        control={control}
        name="countUnit"
        label="Days that count"
        choices={[sameAsDeal, ...choicesFrom(countUnitLabels)]}
      />
      {rollApplies(countUnit ?? terms.countUnit) && (
        <FormChoice<TypedDeadline, DeadlineInput, string | null>
          control={control}
          name="countRoll"
          label="On a weekend or holiday"
          choices={[sameAsDeal, ...choicesFrom(countRollLabels)]}
        />
      )}
    </>
  )
}

export function TimingFields({ control, deadline }: TimingProps): ReactElement {
  const isCounted = useWatch({ control, name: 'timing' }) === 'counted'
  const isClosing = deadline?.source === 'closing'
  const isContingency = deadline && contingencyOf(deadline)
  return (
    <>
      {!isClosing && (
        <FormChoice
          control={control}
          name="timing"
          label="When"
          choices={choicesFrom(timingLabels)}
          hint={
            isCounted
              ? 'It moves with the dates in Terms.'
              : 'It stays put when the dates in Terms change.'
          }
        />
      )}
      {isCounted ? (
        <FormText
          control={control}
          name="days"
          label={isContingency ? 'Days after acceptance' : 'Days'}
          hint={isContingency && 'This is the contingency period in Terms.'}
          keyboardType="number-pad"
        />
      ) : (
        <FormDate control={control} name="dueDate" label="Due date" />
      )}
      {isClosing && <Text variant="small">This changes the closing date in Terms too.</Text>}
      {isCounted && !isContingency && (
        <FormChoice
          control={control}
          name="direction"
          label="Counted from"
          choices={choicesFrom(directionLabels)}
        />
      )}
      <DatePreview control={control} deadline={deadline} />
      {isCounted && <OwnCounting control={control} />}
    </>
  )
}
