import { describeReminder, scheduledDeadline, type Deadline } from '@deal-workspace/shared'
import Bell from 'lucide-react-native/icons/bell'
import BellOff from 'lucide-react-native/icons/bell-off'
import type { ReactElement } from 'react'
import { Icon, Inline, Text } from '@/components/ui'
import { useDeal } from '@/features/current-deal'
import { useMinute } from '@/features/workspace'
import { useScheduleState } from '../hooks/useSchedule'

/** When one of the current deal's deadlines will remind, or why it will not. */
export function ReminderNote({ deadline }: { deadline: Deadline }): ReactElement {
  const deal = useDeal()
  const { text, state } = describeReminder(scheduledDeadline(deadline, deal), {
    timeZone: deal.workspace.timeZone,
    now: useMinute(),
    isAllowed: useScheduleState('permission') === 'granted',
    fullUntil: useScheduleState('fullUntil'),
  })
  return (
    <Inline gap="xs">
      <Icon shape={state === 'coming' ? Bell : BellOff} size={14} />
      <Text variant="small">{text}</Text>
    </Inline>
  )
}
