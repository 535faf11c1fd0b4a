import type {
  ActivityEntry,
  DealCard,
  RecordOf,
  RecordType,
  ScanPage,
  Tombstone,
} from '@deal-workspace/shared'
import type { Kysely } from 'kysely'
import type { PersonLookups } from './personLookups'
import type { SyncTables } from './sync/tables'

type Stored<Value> = Value extends boolean ? number : Value extends object ? string : Value

/** A record as SQLite holds it: 0 and 1 for booleans, JSON text for lists. */
export type Row<Shape> = { [Field in keyof Shape]: Stored<Shape[Field]> }

/** The action that last wrote a row. */
interface Provenance {
  writtenBy: string
}

/** A deadline that the user has put in this device's calendar. */
export interface CalendarLink {
  deadlineId: string
  eventId: string | null
  /** The event as last written, in JSON. */
  content: string | null
}

/** Each record type has a table of its own name. */
type RecordTables = { [Type in RecordType]: Row<RecordOf<Type>> & Provenance }

export interface Tables extends RecordTables, SyncTables {
  person: RecordTables['person'] & PersonLookups
  activityEntry: ActivityEntry
  tombstone: Row<Tombstone> & Provenance
  dealCard: DealCard
  calendarLink: CalendarLink
  scanPage: ScanPage & { transactionId: string; position: number }
}

export type Database = Kysely<Tables>
