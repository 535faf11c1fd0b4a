import {
  describeReminder,
  managesAllDeals,
  scheduledDeadline,
  type Deadline,
} from '@deal-workspace/shared'
import Bell from 'lucide-react-native/icons/bell'
import BellOff from 'lucide-react-native/icons/bell-off'
import type { ReactElement } from 'react'
import { Icon, Inline, Text } from '@/components/ui'
import { useDeal } from '@/features/current-deal'
import { useActor, useMinute } from '@/features/workspace'
import { useScheduleState } from '../hooks/useSchedule'

/** When one of the current deal's deadlines will remind, or why it will not. */
export function ReminderNote({ deadline }: { deadline: Deadline }): ReactElement {
  const deal = useDeal()
  const actor = useActor()
  const own = describeReminder(scheduledDeadline(deadline, deal), {
    timeZone: deal.workspace.timeZone,
    now: useMinute(),
    isAllowed: useScheduleState('permission') === 'granted',
    fullUntil: useScheduleState('fullUntil'),
  })
  const ringsHere = managesAllDeals(actor) || deal.transaction.assignedUserId === actor.id
  const text = ringsHere ? own.text : 'No reminder for you: this deal is not assigned to you'
  return (
    <Inline gap="xs">
      <Icon shape={ringsHere && own.state === 'coming' ? Bell : BellOff} size={14} />
      <Text variant="small">{text}</Text>
    </Inline>
  )
}
