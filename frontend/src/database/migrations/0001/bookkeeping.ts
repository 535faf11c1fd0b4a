import { index } from '../tables'

const refuseOnEntries = (event: 'UPDATE' | 'DELETE'): string =>
  `CREATE TRIGGER activityEntry_no_${event} BEFORE ${event} ON activityEntry
   BEGIN SELECT RAISE(ABORT, 'Activity entries cannot be changed.'); END`

export const bookkeepingTables: string[] = [
  `CREATE TABLE activityEntry (
    id TEXT PRIMARY KEY NOT NULL, version INTEGER NOT NULL, transactionId TEXT, address TEXT,
    actionId TEXT NOT NULL, actorId TEXT NOT NULL, actorName TEXT NOT NULL, action TEXT NOT NULL,
    targetType TEXT NOT NULL, targetId TEXT NOT NULL, targetLabel TEXT NOT NULL,
    section TEXT NOT NULL, detail TEXT NOT NULL, at TEXT NOT NULL
  ) STRICT`,
  index('activityEntry', 'transactionId', 'at'),
  refuseOnEntries('UPDATE'),
  refuseOnEntries('DELETE'),
  // INSERT OR REPLACE would otherwise rewrite an entry without firing either trigger above.
  `CREATE TRIGGER activityEntry_no_REPLACE BEFORE INSERT ON activityEntry
   WHEN EXISTS (SELECT 1 FROM activityEntry WHERE id = NEW.id)
   BEGIN SELECT RAISE(IGNORE); END`,

  `CREATE TABLE tombstone (
    id TEXT PRIMARY KEY NOT NULL, type TEXT NOT NULL, transactionId TEXT,
    version INTEGER NOT NULL, dismissed INTEGER NOT NULL, writtenBy TEXT NOT NULL
  ) STRICT`,
  index('tombstone', 'transactionId'),
  index('tombstone', 'type'),

  `CREATE TABLE dealCard (
    transactionId TEXT PRIMARY KEY NOT NULL, address TEXT NOT NULL, locality TEXT NOT NULL,
    stage TEXT NOT NULL, side TEXT NOT NULL, assignedUserId TEXT, clientName TEXT,
    priceCents INTEGER, nextTitle TEXT, nextDueDate TEXT, nextCutoffTime TEXT,
    urgency TEXT NOT NULL, updatedAt TEXT NOT NULL, searchText TEXT NOT NULL
  ) STRICT`,
  index('dealCard', 'urgency', 'updatedAt DESC', 'searchText'),
  index('dealCard', 'stage', 'urgency', 'updatedAt DESC'),

  // No foreign key: a link outlives its deadline until the event has been removed.
  `CREATE TABLE calendarLink (
    deadlineId TEXT PRIMARY KEY NOT NULL, eventId TEXT, content TEXT
  ) STRICT`,
]
