import { reminderTarget } from '@deal-workspace/shared'
import { router } from 'expo-router'
import { useEffect, useMemo, type ReactElement, type ReactNode } from 'react'
import { routes } from '@/components/navigation'
import { useOpenWorkspace } from '@/features/workspace'
import { notifier } from '@/services/notifier'
import { DeviceSchedule } from '@/services/reminders'
import { ScheduleContext } from '../hooks/useSchedule'

function openDeadline(reminderId: string): void {
  const { transactionId, deadlineId } = reminderTarget(reminderId)
  router.navigate(routes.deal(transactionId, 'deadlines', deadlineId))
}

/** Keeps reminders and calendar events in step while the app runs, and answers a tapped reminder. */
export function RemindersProvider({ children }: { children: ReactNode }): ReactElement {
  const workspace = useOpenWorkspace()
  const schedule = useMemo(() => new DeviceSchedule([workspace]), [workspace])
  useEffect(() => schedule.start(), [schedule])
  useEffect(() => notifier.onOpen(openDeadline), [])
  return <ScheduleContext value={schedule}>{children}</ScheduleContext>
}
