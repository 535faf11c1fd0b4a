import { z } from 'zod'
import { idField, instantField, recordFields } from './fields'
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
  action: z.enum(['created', 'updated', 'deleted']),
  targetType: z.enum(recordTypes),
  targetId: idField,
  targetLabel: z.string(),
  section: z.enum(sections),
  /** One line per field, such as "Price: $400,000 → $412,000". */
  detail: z.string(),
  at: instantField,
})
export type ActivityEntry = z.infer<typeof activityEntrySchema>
