import { formatDate, type DateString } from '@deal-workspace/shared'
import ChevronLeft from 'lucide-react-native/icons/chevron-left'
import ChevronRight from 'lucide-react-native/icons/chevron-right'
import type { ReactElement } from 'react'
import Calendar from 'react-native-calendars/src/calendar'
import type { DateData, DayState } from 'react-native-calendars/src/types'
import { makeStyles, radius, size, usePalette } from '@/theme'
import { IconButton, Inline, Sheet, Stack, Tappable, Text, useThisSheet } from '../ui'

const weekdays = ['Sun', 'Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat']

interface MonthHeaderProps {
  month: { toString(pattern: string): string }
  addMonth(count: number): void
}

function MonthHeader({ month, addMonth }: MonthHeaderProps): ReactElement {
  return (
    <Stack gap="xs">
      <Inline spread>
        <IconButton label="Previous month" icon={ChevronLeft} onPress={() => addMonth(-1)} />
        <Text variant="strong" aria-live="polite">
          {month.toString('MMMM yyyy')}
        </Text>
        <IconButton label="Next month" icon={ChevronRight} onPress={() => addMonth(1)} />
      </Inline>
      <Inline gap="none" aria-hidden>
        {weekdays.map((weekday) => (
          <Text key={weekday} variant="chip" centered style={{ flex: 1 }}>
            {weekday}
          </Text>
        ))}
      </Inline>
    </Stack>
  )
}

interface DayProps {
  date?: DateData
  state?: DayState
  marking?: { selected?: boolean }
  onPress?(date?: DateData): void
}

function Day({ date, state, marking, onPress }: DayProps): ReactElement {
  const styles = useStyles()
  return (
    <Tappable
      aria-label={date && formatDate(date.dateString, 'full')}
      onPress={() => onPress?.(date)}
      style={[styles.day, state === 'today' && styles.today, marking?.selected && styles.selected]}
    >
      <Text tone={marking?.selected ? 'onAccent' : state === 'disabled' ? 'secondary' : 'heading'}>
        {date?.day}
      </Text>
    </Tappable>
  )
}

interface DatePickerSheetProps {
  title: string
  selected: DateString | undefined
  onPick(date: DateString): void
}

export function DatePickerSheet({ title, selected, onPick }: DatePickerSheetProps): ReactElement {
  const { close } = useThisSheet()
  const { canvas } = usePalette()
  return (
    <Sheet title={title}>
      <Calendar
        // The calendar reads its theme only once.
        key={canvas}
        initialDate={selected}
        markedDates={selected ? { [selected]: { selected: true } } : undefined}
        showSixWeeks
        customHeader={MonthHeader}
        dayComponent={Day}
        theme={{ calendarBackground: canvas, weekVerticalMargin: 1 }}
        onDayPress={({ dateString }) => {
          onPick(dateString)
          close()
        }}
      />
    </Sheet>
  )
}

const useStyles = makeStyles((palette) => ({
  day: {
    width: size.target,
    minHeight: size.target,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  today: { borderWidth: 1, borderColor: palette.accent },
  selected: { backgroundColor: palette.accent },
}))
