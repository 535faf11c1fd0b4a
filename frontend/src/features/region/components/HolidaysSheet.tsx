import {
  addHoliday,
  countryNames,
  formatDate,
  holidayForm,
  holidaysOfYear,
  holidayYears,
  removeHoliday,
  type DateString,
  type ListedHoliday,
} from '@deal-workspace/shared'
import ChevronLeft from 'lucide-react-native/icons/chevron-left'
import ChevronRight from 'lucide-react-native/icons/chevron-right'
import Plus from 'lucide-react-native/icons/plus'
import { useState, type ReactElement } from 'react'
import { FormDate, FormSheet, FormText } from '@/components/form'
import {
  Button,
  Checkbox,
  Chip,
  IconButton,
  Inline,
  Row,
  RowCard,
  Sheet,
  Text,
  useSheets,
  useThisSheet,
} from '@/components/ui'
import { useConfirmDateMoves, useConfirmedWrite } from '@/features/deadlines'
import { useActionForm, useNow, useWorkspace } from '@/features/workspace'

const yearOf = (date: DateString): number => Number(date.slice(0, 4))

function AddHolidaySheet({ onAdded }: { onAdded(date: DateString): void }): ReactElement {
  const { country } = useWorkspace().workspace
  const { close } = useThisSheet()
  const confirmDateMoves = useConfirmDateMoves()
  const form = useActionForm({
    schema: holidayForm(country),
    values: { name: '', date: '' },
    async save(day, write) {
      if (!(await confirmDateMoves(addHoliday, day))) return null
      const outcome = await write(addHoliday, day)
      if (outcome.ok) onAdded(day.date)
      return outcome
    },
    onSaved: close,
  })
  return (
    <FormSheet
      form={form}
      title="New holiday"
      subtitle="It applies to this one date."
      saveLabel="Save holiday"
    >
      <FormText control={form.control} name="name" label="Name" />
      <FormDate control={form.control} name="date" label="Date" />
    </FormSheet>
  )
}

function HolidayRow({ holiday }: { holiday: ListedHoliday }): ReactElement {
  const write = useConfirmedWrite()
  const { date, name, isHoliday, isAdded } = holiday
  return (
    <Row
      title={name}
      subtitle={formatDate(date, 'weekday')}
      before={
        <Checkbox
          edits
          label={name}
          checked={isHoliday}
          onChange={(counts) => write(counts ? addHoliday : removeHoliday, { date, name })}
        />
      }
      badge={
        isAdded ? <Chip tone="accent" label="Added" /> : !isHoliday && <Chip label="Removed" />
      }
    />
  )
}

export function HolidaysSheet(): ReactElement {
  const region = useWorkspace()
  const sheets = useSheets()
  const [year, setYear] = useState(yearOf(useNow().date))
  const holidays = holidaysOfYear(region, year)
  const addSheet = <AddHolidaySheet onAdded={(date) => setYear(yearOf(date))} />
  return (
    <Sheet
      tall
      title="Holidays"
      subtitle={`${countryNames[region.workspace.country]}. Untick a day that your contracts count.`}
      footer={
        <Button edits icon={Plus} label="Add holiday" onPress={() => sheets.open(addSheet)} />
      }
    >
      <Inline spread>
        <IconButton label="Previous year" icon={ChevronLeft} onPress={() => setYear(year - 1)} />
        <Text variant="figure" level={2} aria-live="polite">
          {year}
        </Text>
        <IconButton label="Next year" icon={ChevronRight} onPress={() => setYear(year + 1)} />
      </Inline>
      {holidays.length > 0 && (
        <RowCard>
          {holidays.map((holiday) => (
            <HolidayRow key={holiday.date} holiday={holiday} />
          ))}
        </RowCard>
      )}
      <Text variant="small">
        {`National holidays are listed for ${holidayYears.first} to ${holidayYears.last}. Adapted from date-holidays, CC BY-SA 4.0.`}
      </Text>
    </Sheet>
  )
}
