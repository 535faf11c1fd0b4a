import {
  explainDate,
  setDeadlineStatus,
  standingOf,
  wordDue,
  type Deadline,
  type WallClock,
} from '@deal-workspace/shared'
import type { ReactElement } from 'react'
import { Checkbox, Row, Text, useSheets } from '@/components/ui'
import { useDeal } from '@/features/current-deal'
import { ReminderNote } from '@/features/reminders'
import { useConfirmedWrite } from '../hooks/useConfirmDateMoves'
import { DeadlineChips } from './DeadlineChips'
import { DeadlineSheet } from './DeadlineSheet'

interface DeadlineRowProps {
  deadline: Deadline
  now: WallClock
  /** Leaves out the working and the reminder. */
  brief?: boolean
}

export function DeadlineRow({ deadline, now, brief }: DeadlineRowProps): ReactElement {
  const deal = useDeal()
  const sheets = useSheets()
  const write = useConfirmedWrite()
  const { id: deadlineId, transactionId, title, status } = deadline
  return (
    <Row
      title={title}
      onPress={() => sheets.open(<DeadlineSheet deadlineId={deadlineId} />)}
      before={
        <Checkbox
          edits
          label={`${title} ${status === 'waived' ? 'waived' : 'done'}`}
          checked={status !== 'open'}
          onChange={(isDone) =>
            write(setDeadlineStatus, {
              transactionId,
              deadlineId,
              status: isDone ? 'done' : 'open',
            })
          }
        />
      }
    >
      <DeadlineChips deadline={deadline} standing={standingOf(deadline, deal, now)} now={now}>
        <Text variant="smallStrong" tone="body">
          {wordDue(deadline)}
        </Text>
      </DeadlineChips>
      {!brief && status === 'open' && <Text variant="small">{explainDate(deadline, deal)}</Text>}
      {!brief && status === 'open' && <ReminderNote deadline={deadline} />}
    </Row>
  )
}
