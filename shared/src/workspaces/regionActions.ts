import { z } from 'zod'
import type { Draft } from '../actions/draft'
import { refuse } from '../actions/refusal'
import type { Action } from '../actions/types'
import { holidayName, holidayOn } from '../deadlines/holidays'
import { holidayOverrideSchema, type HolidayOverride, type Workspace } from '../records'
import { derivedId, formatDate, typedDate, typedText, type Country } from '../values'

type Region = Partial<Pick<Workspace, 'country' | 'timeZone' | 'defaultReminderMinutes'>>
type NamedDay = Pick<HolidayOverride, 'date' | 'name'>

/** The default reminder is for new deadlines. Existing ones keep their own. */
export const setRegion: Action<Region> = {
  scope: ({ country }) => (country ? { countedDeadlines: true } : {}),
  apply(draft, { country, timeZone, defaultReminderMinutes }) {
    draft.update('workspace', draft.workspace.id, { country, timeZone, defaultReminderMinutes })
  },
}

/** Only a difference from the bundled table is stored. */
function markDay(draft: Draft, { date, name }: NamedDay, isHoliday: boolean): void {
  const { id: workspaceId, country } = draft.workspace
  const id = derivedId(workspaceId, `holiday/${country}/${date}`)
  const differs = isHoliday !== (holidayName(country, date) !== undefined)
  const isStored = draft.find('holidayOverride', id) !== undefined
  if (differs && !isStored) draft.create('holidayOverride', { id, country, date, name, isHoliday })
  if (!differs && isStored) draft.remove('holidayOverride', id)
}

export const addHoliday: Action<NamedDay> = {
  scope: () => ({ countedDeadlines: true }),
  apply(draft, day) {
    const region = { workspace: draft.workspace, holidayOverrides: draft.all('holidayOverride') }
    const existing = holidayOn(region, day.date)
    if (existing) refuse(`${formatDate(day.date)} is already ${existing}.`, 'date')
    markDay(draft, day, true)
  },
}

export const removeHoliday: Action<NamedDay> = {
  scope: () => ({ countedDeadlines: true }),
  apply: (draft, day) => markDay(draft, day, false),
}

export function holidayForm(country: Country): z.ZodType<NamedDay, NamedDay> {
  const { name, date } = holidayOverrideSchema.shape
  return z.object({ name: typedText(name, 'Enter its name.'), date: typedDate(date, country) })
}
