import { calendarEventOf, countOf, scheduledDeadline, type Deadline } from '@deal-workspace/shared'
import CalendarOff from 'lucide-react-native/icons/calendar-off'
import CalendarPlus from 'lucide-react-native/icons/calendar-plus'
import type { ReactElement } from 'react'
import { Button, messageOf, showDone, showProblem, type ButtonProps } from '@/components/ui'
import { useDeal } from '@/features/current-deal'
import { useOpenWorkspace } from '@/features/workspace'
import { calendar } from '@/services/calendar'
import { useSchedule, useScheduleState } from '../hooks/useSchedule'

interface CalendarButtonProps extends Pick<ButtonProps, 'label' | 'variant' | 'compact' | 'grow'> {
  deadlines: readonly Deadline[]
}

/** Puts deadlines of the current deal in the calendar. It changes no record, so any role may use it. */
export function CalendarButton({ deadlines, ...look }: CalendarButtonProps): ReactElement | null {
  const deal = useDeal()
  const workspace = useOpenWorkspace()
  const schedule = useSchedule()
  const isDenied = useScheduleState('isCalendarDenied')
  const dated = deadlines.map((entry) => scheduledDeadline(entry, deal)).filter(calendarEventOf)

  async function add(): Promise<void> {
    try {
      const outcome = await schedule.addToCalendar(workspace, dated)
      if (outcome === 'denied') showProblem('Calendar access is off. Your deadlines are saved.')
      else if (outcome === 'added') showDone(`${countOf(dated.length, 'date')} in your calendar`)
      else showDone('Open the downloaded file to add it to your calendar')
    } catch (error) {
      showProblem(`The calendar could not be updated. (${messageOf(error)})`)
    }
  }

  if (dated.length === 0) return null
  if (isDenied && calendar.kind === 'device') {
    return (
      <Button
        variant="outline"
        {...look}
        icon={CalendarOff}
        label="Enable in Settings"
        onPress={calendar.openSettings}
      />
    )
  }
  return <Button variant="outline" {...look} icon={CalendarPlus} onPress={add} />
}
