import { z } from 'zod'
import { countries, countryNames, isTimeZone } from '../values'
import { reminderMinutesField, wordReminderOffset } from './deadline'
import { fileKeyField, instantField, lineField, recordFields } from './fields'
import { asLabel, type RecordKind } from './kind'

const colorField = z.string().regex(/^#[0-9A-F]{6}$/, 'Enter a colour as six hex digits.')

/** Null leaves the app's own look. */
export const brandingSchema = z.object({
  primaryColor: colorField.nullable(),
  accentColor: colorField.nullable(),
  logoKey: fileKeyField.nullable(),
  backgroundKey: fileKeyField.nullable(),
})
export type Branding = z.infer<typeof brandingSchema>

export const noBranding: Branding = {
  primaryColor: null,
  accentColor: null,
  logoKey: null,
  backgroundKey: null,
}

export const workspaceSchema = brandingSchema.extend({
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

const asPicture = (fileKey: string): string => `picture ${fileKey.slice(0, 6)}`

export const workspaceKind: RecordKind<Workspace> = {
  schema: workspaceSchema,
  noun: 'workspace',
  plural: 'workspaces',
  section: 'overview',
  label: (workspace) => workspace.name,
  fileFields: ['logoKey', 'backgroundKey'],
  fields: {
    kind: null,
    name: 'Name',
    brokerage: 'Brokerage',
    country: ['Country', asLabel(countryNames)],
    timeZone: 'Time zone',
    defaultReminderMinutes: ['Default reminder', wordReminderOffset],
    primaryColor: 'Primary colour',
    accentColor: 'Accent colour',
    logoKey: ['Logo', asPicture],
    backgroundKey: ['Background', asPicture],
    createdAt: null,
  },
}
