import type { Action } from '../actions/types'
import { MINUTES_PER_DAY } from '../records'
import { countries } from '../values'

export interface DeviceLocale {
  region: string | null
  timeZone: string
}

export const createLocalWorkspace: Action<DeviceLocale> = {
  scope: () => ({}),
  apply(draft, { region, timeZone }) {
    if (draft.all('workspace').length > 0) return
    draft.create('workspace', {
      kind: 'local',
      name: 'Local',
      brokerage: null,
      country: countries.find((country) => country === region) ?? 'US',
      timeZone,
      defaultReminderMinutes: MINUTES_PER_DAY,
      createdAt: draft.context.now,
    })
  },
}
