import { z } from 'zod'
import {
  activityEntrySchema,
  dealRecordFields,
  fileKeyField,
  fileKeysOf,
  idField,
  instantField,
  recordFields,
  recordKinds,
  recordTypes,
  type AnyRecord,
  type RecordType,
} from '../records'

/** Raised whenever a table's rows change shape. Every later release must still read each earlier one. */
export const BACKUP_FORMAT = 1

/** Records travel in parts of this many, so that no step holds a whole table. */
export const ROWS_PER_PART = 1000

/** In the order in which they are written and restored. */
export const backupTables = [...recordTypes, 'tombstone', 'activityEntry', 'scanPage'] as const
export type BackupTable = (typeof backupTables)[number]

export type BackupRow = Record<string, unknown>

const provenance = { writtenBy: idField }

const backupRowSchemas: Record<BackupTable, z.ZodObject> = {
  ...(Object.fromEntries(
    recordTypes.map((type) => [type, recordKinds[type].schema.extend(provenance)]),
  ) as Record<string, z.ZodObject> as Record<RecordType, z.ZodObject>),
  tombstone: z.object({
    ...recordFields,
    type: z.enum(recordTypes),
    transactionId: idField.nullable(),
    dismissed: z.boolean(),
    ...provenance,
  }),
  activityEntry: activityEntrySchema,
  scanPage: z.object({
    id: idField,
    transactionId: dealRecordFields.transactionId,
    position: z.int(),
    fileKey: fileKeyField,
    width: z.int().min(1),
    height: z.int().min(1),
    quarterTurns: z.int().min(0).max(3),
  }),
}

const partSchema = z.object({
  table: z.enum(backupTables),
  rows: z.int().min(1).max(ROWS_PER_PART),
  /** The part's SHA-256, and `.json`. */
  key: fileKeyField,
})
export type BackupPart = z.infer<typeof partSchema>

const manifestSchema = z.object({
  format: z.literal(BACKUP_FORMAT),
  madeAt: instantField,
  parts: z.array(partSchema),
  /** Files that records name, but that the device had already lost. */
  lostFiles: z.array(fileKeyField),
})
export type BackupManifest = z.infer<typeof manifestSchema>

/** Why an archive cannot be restored. The message follows the archive's name. */
export class BadBackup extends Error {}

export function damagedBackup(cause: string): BadBackup {
  return new BadBackup(`is damaged: ${cause}. Try another copy of it, or an earlier backup.`)
}

function parseJson(text: string, what: string): unknown {
  try {
    return JSON.parse(text)
  } catch {
    throw damagedBackup(`${what} cannot be read`)
  }
}

export function rowCountOf({ parts }: BackupManifest, table: BackupTable): number {
  return parts.reduce((sum, part) => sum + (part.table === table ? part.rows : 0), 0)
}

export function parseManifest(text: string): BackupManifest {
  const json = parseJson(text, 'its list of contents')
  if (z.object({ format: z.int().gt(BACKUP_FORMAT) }).safeParse(json).success) {
    throw new BadBackup(
      'was made by a newer version of Deal Workspace. Update the app to restore it.',
    )
  }
  const { data: manifest } = manifestSchema.safeParse(json)
  if (!manifest) throw damagedBackup('its list of contents cannot be read')
  if (rowCountOf(manifest, 'workspace') !== 1) throw damagedBackup('it does not hold one workspace')
  return manifest
}

export function parsePart({ table, rows }: BackupPart, text: string): BackupRow[] {
  const json = parseJson(text, `its ${table} records`)
  if (!Array.isArray(json) || json.length !== rows)
    throw damagedBackup(`some of its ${table} records are missing`)
  return json.map((candidate) => {
    const { data: row } = backupRowSchemas[table].safeParse(candidate)
    if (!row || (table === 'workspace' && row.kind !== 'local'))
      throw damagedBackup(`one of its ${table} records is not valid`)
    return row
  })
}

/** The keys of the stored files that these rows name. */
export function filesNamedBy(table: BackupTable, rows: readonly BackupRow[]): string[] {
  if (table === 'tombstone') return []
  if (table === 'activityEntry' || table === 'scanPage')
    return rows.map(({ fileKey }) => fileKey).filter((key) => typeof key === 'string')
  return rows.flatMap((row) => fileKeysOf(table, row as AnyRecord))
}
