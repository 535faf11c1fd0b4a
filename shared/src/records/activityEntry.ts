import { z } from 'zod'
import { fileKeyField, idField, instantField, recordFields } from './fields'
import { recordTypes } from './kind'
import { sections } from './sections'

/** An entry stores its own words and names no foreign key, so it outlives what it describes. */
export const activityEntrySchema = z.object({
  ...recordFields,
  transactionId: idField.nullable(),
  address: z.string().nullable(),
  /** Shared by the entries that one tap made. */
  actionId: idField,
  actorId: z.string(),
  actorName: z.string(),
  /** An "overwritten" entry is in the name of the person whose change lost. */
  action: z.enum(['created', 'updated', 'deleted', 'overwritten']),
  targetType: z.enum([...recordTypes, 'member']),
  targetId: idField,
  targetLabel: z.string(),
  section: z.enum(sections),
  /** One line per field, such as "Price: $400,000 → $412,000". */
  detail: z.string(),
  at: instantField,
  /** The name of the user who brought the entry in from another copy of the deal. */
  importedBy: z.string().nullable(),
  /** The file of an overwritten record, which the entry keeps. */
  fileKey: fileKeyField.nullable(),
})
export type ActivityEntry = z.infer<typeof activityEntrySchema>
