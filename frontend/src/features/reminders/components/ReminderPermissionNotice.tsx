import type { ReactElement } from 'react'
import {
  Button,
  Inline,
  messageOf,
  Notice,
  Sheet,
  Text,
  useSheets,
  type NoticeProps,
} from '@/components/ui'
import { notifier } from '@/services/notifier'
import { useSchedule, useScheduleState } from '../hooks/useSchedule'

interface RemedyProps extends NoticeProps {
  label: string
  onPress(): unknown
}

function Remedy({ label, onPress, tone = 'warning', text }: RemedyProps): ReactElement {
  return (
    <Notice tone={tone} text={text}>
      <Inline>
        <Button compact variant="outline" label={label} onPress={onPress} />
      </Inline>
    </Notice>
  )
}

/** Says what stands between the deadlines and the device, with the way to mend it. */
export function ReminderPermissionNotice(): ReactElement | null {
  const schedule = useSchedule()
  const sheets = useSheets()
  const permission = useScheduleState('permission')
  const hasReminders = useScheduleState('hasReminders')
  const reminderError = useScheduleState('reminderError')
  const calendarError = useScheduleState('calendarError')

  function openSettings(): unknown {
    const { settings } = notifier
    if ('open' in settings) return settings.open()
    return sheets.open(
      <Sheet title="Allow notifications">
        <Text>{settings.steps}</Text>
      </Sheet>,
    )
  }

  if (reminderError || calendarError) {
    const subject = reminderError ? 'reminders' : 'calendar'
    return (
      <Remedy
        tone="bad"
        text={`Your deadlines are saved, but your ${subject} could not be updated. (${messageOf(reminderError ?? calendarError)})`}
        label="Try again"
        onPress={() => schedule.reconcile()}
      />
    )
  }
  if (!hasReminders) return null
  if (permission === 'granted')
    return notifier.limitation ? <Text variant="small">{notifier.limitation}</Text> : null
  return permission === 'denied' ? (
    <Remedy
      text="Notifications are off, so no reminder will ring. Your deadlines are saved."
      label="Enable in Settings"
      onPress={openSettings}
    />
  ) : (
    <Remedy
      text="Reminders need your permission to ring."
      label="Allow notifications"
      onPress={() => schedule.askToNotify()}
    />
  )
}
