import { reminderTarget } from '@deal-workspace/shared'
import { router } from 'expo-router'
import { useEffect, useState, type ReactElement, type ReactNode } from 'react'
import { routes, startOverAt } from '@/components/navigation'
import { useOpenState } from '@/features/workspace'
import { showWorkspace, useAccount } from '@/services/account'
import { notifier } from '@/services/notifier'
import { DeviceSchedule } from '@/services/reminders'
import { ScheduleContext } from '../hooks/useSchedule'

function openDeadline(reminderId: string): void {
  const { workspaceKey, transactionId, deadlineId } = reminderTarget(reminderId)
  if (workspaceKey !== useAccount.getState().activeKey) {
    if (!showWorkspace(workspaceKey)) return
    startOverAt(routes.deals)
  }
  router.navigate(routes.deal(transactionId, 'deadlines', deadlineId))
}

/** Keeps reminders and calendar events in step while the app runs, and answers a tapped reminder. */
export function RemindersProvider({ children }: { children: ReactNode }): ReactElement {
  const [schedule] = useState(() => new DeviceSchedule())
  const workspaces = useOpenState('open')
  // Sooner, it would cancel the reminders of the workspaces that are still opening.
  const canStart = useOpenState('hasTriedAll') && workspaces.length > 0
  useEffect(
    () => (canStart ? schedule.start(workspaces) : undefined),
    [canStart, schedule, workspaces],
  )
  useEffect(() => notifier.onOpen(openDeadline), [])
  return <ScheduleContext value={schedule}>{children}</ScheduleContext>
}
