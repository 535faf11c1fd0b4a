import { dateAsTyped, formatDate, parseDate, writesDayFirst } from '@deal-workspace/shared'
import CalendarDays from 'lucide-react-native/icons/calendar-days'
import { use, type ReactElement } from 'react'
import { useController, type FieldValues } from 'react-hook-form'
import { IconButton, useSheets } from '../ui'
import { DatePickerSheet } from './DatePickerSheet'
import { FormCountry } from './FormLocale'
import { digitsFirst, FormText, type FormTextProps } from './FormText'

/** A date that is typed or picked. The line under it shows how the text was read. */
export function FormDate<Typed extends FieldValues, Values>(
  props: FormTextProps<Typed, Values>,
): ReactElement {
  const { control, name, label, hint, onChangeText } = props
  const country = use(FormCountry)
  const sheets = useSheets()
  const {
    field: { value, onChange },
  } = useController({ control, name })
  const parsed = parseDate(value, country)
  const date = parsed.ok ? parsed.value : undefined

  function pick(picked: string): void {
    onChange(dateAsTyped(picked))
    onChangeText?.(dateAsTyped(picked))
  }

  return (
    <FormText
      {...digitsFirst}
      {...props}
      placeholder={
        country === 'CA' ? 'YYYY-MM-DD' : writesDayFirst(country) ? 'DD/MM/YYYY' : 'MM/DD/YYYY'
      }
      hint={date ? formatDate(date, 'full') : hint}
      after={
        <IconButton
          edits
          label={`Pick ${label.toLowerCase()}`}
          icon={CalendarDays}
          tone="accent"
          onPress={() =>
            sheets.open(<DatePickerSheet title={label} selected={date} onPick={pick} />)
          }
        />
      }
    />
  )
}
