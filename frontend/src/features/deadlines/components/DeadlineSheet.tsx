import {
  comesFromTerms,
  currentPeriod,
  deleteDeadline,
  explainDate,
  resumeCounting,
  setDeadlineStatus,
  standingOf,
  wordDue,
  workingOf,
  type Deadline,
} from '@deal-workspace/shared'
import Ban from 'lucide-react-native/icons/ban'
import Calculator from 'lucide-react-native/icons/calculator'
import Trash from 'lucide-react-native/icons/trash-2'
import type { ReactElement } from 'react'
import { ClosesItself } from '@/components/ClosesItself'
import {
  Button,
  Card,
  ConfirmSheet,
  Inline,
  Row,
  RowCard,
  Sheet,
  Text,
  useSheets,
  useThisSheet,
} from '@/components/ui'
import { useDeal, useDealAction } from '@/features/current-deal'
import { CalendarButton, ReminderNote } from '@/features/reminders'
import { useNow } from '@/features/workspace'
import { useConfirmedWrite } from '../hooks/useConfirmDateMoves'
import { DeadlineChips } from './DeadlineChips'
import { DeadlineFormSheet } from './DeadlineFormSheet'

interface DeleteDeadlineSheetProps {
  deadline: Deadline
  onDeleted(): void
}

function DeleteDeadlineSheet({ deadline, onDeleted }: DeleteDeadlineSheetProps): ReactElement {
  const remove = useDealAction(deleteDeadline)
  const aftermath = comesFromTerms(deadline)
    ? ' Terms stay as they are, and Usual milestones can bring it back.'
    : ''
  return (
    <ConfirmSheet
      destructive
      title={`Delete ${deadline.title}?`}
      text={`Its reminder and calendar event go with it.${aftermath}`}
      confirmLabel="Delete deadline"
      onConfirm={async () => {
        const outcome = await remove({ deadlineId: deadline.id })
        if (outcome.ok) onDeleted()
        return outcome
      }}
    />
  )
}

function ShownDeadline({ deadline }: { deadline: Deadline }): ReactElement {
  const deal = useDeal()
  const now = useNow()
  const sheets = useSheets()
  const { close } = useThisSheet()
  const write = useConfirmedWrite()
  const resume = useDealAction(resumeCounting)
  const { id: deadlineId, transactionId } = deadline
  const isOpen = deadline.status === 'open'
  const standing = standingOf(deadline, deal, now)
  const formerPeriod = isOpen && deadline.isFixed ? currentPeriod(deadline, deal) : null

  async function setStatus(status: Deadline['status']): Promise<void> {
    if ((await write(setDeadlineStatus, { transactionId, deadlineId, status }))?.ok) close()
  }

  return (
    <Sheet
      title={deadline.title}
      footer={
        <Inline wrap>
          <Button
            edits
            grow
            variant="outline"
            label="Edit"
            onPress={() => sheets.open(<DeadlineFormSheet deadlineId={deadlineId} />)}
          />
          <Button
            edits
            grow
            label={isOpen ? 'Mark done' : 'Reopen'}
            onPress={() => setStatus(isOpen ? 'done' : 'open')}
          />
        </Inline>
      }
    >
      <Card>
        <Text variant="label" tone={standing === 'missed' ? 'bad' : undefined}>
          {standing === 'missed' ? 'Missed' : 'Due'}
        </Text>
        <Text variant="figure">{wordDue(deadline)}</Text>
        <DeadlineChips deadline={deadline} standing={standing} now={now} />
        <Text variant="small">{explainDate(deadline, deal)}</Text>
        <ReminderNote deadline={deadline} />
      </Card>
      <CalendarButton label="Add to Calendar" deadlines={[deadline]} />
      {formerPeriod && (
        <RowCard>
          <Row
            edits
            icon={Calculator}
            title="Go back to counting"
            subtitle={workingOf(formerPeriod, deal)}
            onPress={() => resume({ deadlineId })}
          />
        </RowCard>
      )}
      <Inline wrap spread>
        {isOpen && (
          <Button
            edits
            compact
            variant="text"
            icon={Ban}
            label="Waive"
            onPress={() => setStatus('waived')}
          />
        )}
        <Button
          edits
          compact
          variant="text"
          icon={Trash}
          label="Delete"
          onPress={() => sheets.open(<DeleteDeadlineSheet deadline={deadline} onDeleted={close} />)}
        />
      </Inline>
    </Sheet>
  )
}

export function DeadlineSheet({ deadlineId }: { deadlineId: string }): ReactElement {
  const deadline = useDeal().deadlines.find(({ id }) => id === deadlineId)
  if (deadline) return <ShownDeadline deadline={deadline} />
  return <ClosesItself />
}
