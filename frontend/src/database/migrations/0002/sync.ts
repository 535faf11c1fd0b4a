import { index } from '../tables'

export const syncTables: string[] = [
  `CREATE TABLE syncState (
    id INTEGER PRIMARY KEY CHECK (id = 1), cursor TEXT, syncedAt TEXT,
    phase TEXT NOT NULL, isSettling INTEGER NOT NULL
  ) STRICT`,
  `INSERT INTO syncState VALUES (1, NULL, NULL, 'first', 0)`,

  `CREATE TABLE queuedAction (
    position INTEGER PRIMARY KEY, id TEXT NOT NULL UNIQUE, status INTEGER, message TEXT,
    size INTEGER NOT NULL, body TEXT NOT NULL
  ) STRICT`,
  `CREATE TABLE queuedRecord (
    id TEXT PRIMARY KEY NOT NULL, type TEXT NOT NULL, transactionId TEXT, version INTEGER NOT NULL,
    isCreated INTEGER NOT NULL DEFAULT 0
  ) STRICT`,
  index('queuedRecord', 'transactionId'),
  `CREATE TABLE incomingPage (position INTEGER PRIMARY KEY, items TEXT NOT NULL) STRICT`,
  `CREATE TABLE awaitedFile (fileKey TEXT PRIMARY KEY NOT NULL) STRICT`,
  `CREATE TABLE member (
    id TEXT PRIMARY KEY NOT NULL, name TEXT NOT NULL, email TEXT NOT NULL, role TEXT NOT NULL,
    status TEXT NOT NULL
  ) STRICT`,
  `CREATE TABLE lostChange (
    id TEXT PRIMARY KEY NOT NULL, status INTEGER NOT NULL, reason TEXT NOT NULL,
    entries TEXT NOT NULL, fileKey TEXT
  ) STRICT`,
  index('dealCard', 'assignedUserId', 'urgency', 'updatedAt DESC', 'searchText'),
  index('dealCard', 'assignedUserId', 'stage', 'urgency', 'updatedAt DESC'),

  'ALTER TABLE activityEntry ADD COLUMN importedBy TEXT',
  'ALTER TABLE activityEntry ADD COLUMN fileKey TEXT',
  `${index('activityEntry', 'fileKey')} WHERE fileKey IS NOT NULL`,
  // Sync takes back the entries of a change that the server refused. Nothing else may.
  'DROP TRIGGER activityEntry_no_DELETE',
  `CREATE TRIGGER activityEntry_no_DELETE BEFORE DELETE ON activityEntry
   WHEN NOT (SELECT isSettling FROM syncState)
   BEGIN SELECT RAISE(ABORT, 'Activity entries cannot be changed.'); END`,
]
