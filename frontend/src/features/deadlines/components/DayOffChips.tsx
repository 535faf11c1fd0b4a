import { holidayOn, weekendName, type DateString } from '@deal-workspace/shared'
import Flag from 'lucide-react-native/icons/flag'
import type { ReactElement } from 'react'
import { Chip } from '@/components/ui'
import { useWorkspace } from '@/features/workspace'

/** Badges for a date on a holiday or a weekend. They go in a wrapping `Inline`. */
export function DayOffChips({ date }: { date: DateString }): ReactElement {
  const holiday = holidayOn(useWorkspace(), date)
  return (
    <>
      {holiday && <Chip tone="violet" icon={Flag} label={holiday} />}
      {weekendName(date) && <Chip tone="violet" label="Weekend" />}
    </>
  )
}
