import { z } from 'zod'
import { countries, countryNames, isTimeZone } from '../values'
import { reminderMinutesField, wordReminderOffset } from './deadline'
import { instantField, lineField, recordFields } from './fields'
import { asLabel, type RecordKind } from './kind'

export const workspaceSchema = z.object({
  ...recordFields,
  kind: z.enum(['local', 'shared']),
  name: lineField,
  brokerage: lineField.nullable(),
  country: z.enum(countries),
  timeZone: lineField.refine(isTimeZone, 'Choose a time zone, such as America/Chicago.'),
  defaultReminderMinutes: reminderMinutesField,
  createdAt: instantField,
})
export type Workspace = z.infer<typeof workspaceSchema>

export const workspaceKind: RecordKind<Workspace> = {
  schema: workspaceSchema,
  noun: 'workspace',
  plural: 'workspaces',
  section: 'overview',
  label: (workspace) => workspace.name,
  fields: {
    kind: null,
    name: 'Name',
    brokerage: 'Brokerage',
    country: ['Country', asLabel(countryNames)],
    timeZone: 'Time zone',
    defaultReminderMinutes: ['Default reminder', wordReminderOffset],
    createdAt: null,
  },
}
