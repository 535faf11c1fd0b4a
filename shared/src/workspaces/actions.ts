import type { NewRecord } from '../actions/draft'
import type { Action } from '../actions/types'
import { MINUTES_PER_DAY, noBranding, type Workspace } from '../records'
import { countries } from '../values'

export interface DeviceLocale {
  region: string | null
  timeZone: string
}

type Identity = Pick<Workspace, 'name' | 'brokerage'>

function startingValues(
  { region, timeZone }: DeviceLocale,
  createdAt: string,
): Omit<NewRecord<'workspace'>, 'kind' | keyof Identity> {
  return {
    ...noBranding,
    country: countries.find((country) => country === region) ?? 'US',
    timeZone,
    defaultReminderMinutes: MINUTES_PER_DAY,
    createdAt,
  }
}

export const createLocalWorkspace: Action<DeviceLocale> = {
  scope: () => ({}),
  apply(draft, locale) {
    if (draft.all('workspace').length > 0) return
    const values = startingValues(locale, draft.context.now)
    draft.create('workspace', { ...values, kind: 'local', name: 'Local', brokerage: null })
  },
}

export type NewSharedWorkspace = DeviceLocale & Identity & { id: string }

/** The server runs this. Devices get the record with their first pull. */
export const createSharedWorkspace: Action<NewSharedWorkspace> = {
  scope: () => ({}),
  apply(draft, { id, name, brokerage, ...locale }) {
    if (draft.all('workspace').length > 0) return
    const values = startingValues(locale, draft.context.now)
    draft.create('workspace', { ...values, id, kind: 'shared', name, brokerage })
  },
}
