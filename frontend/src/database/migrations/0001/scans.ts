import { index } from '../tables'

/** Unfinished scans belong to this device. They are not records, and never sync. */
export const scanTables: string[] = [
  `CREATE TABLE scanPage (
    id TEXT PRIMARY KEY NOT NULL,
    transactionId TEXT NOT NULL REFERENCES "transaction" (id) ON DELETE CASCADE,
    position INTEGER NOT NULL, fileKey TEXT NOT NULL,
    width INTEGER NOT NULL, height INTEGER NOT NULL, quarterTurns INTEGER NOT NULL
  ) STRICT`,
  index('scanPage', 'transactionId', 'position'),
  index('scanPage', 'fileKey'),
]
