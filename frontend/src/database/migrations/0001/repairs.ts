import { dealTable, index } from '../tables'

export const repairTables: string[] = [
  ...dealTable('repair', { bidId: { to: 'bid', optional: true } }, [
    'title TEXT NOT NULL',
    'findingIds TEXT NOT NULL',
    'scheduledDate TEXT',
    'status TEXT NOT NULL',
    'payer TEXT NOT NULL',
    'notes TEXT',
    'completedAt TEXT',
    'createdAt TEXT NOT NULL',
  ]),
  index('repair', 'status', 'scheduledDate'),
  ...dealTable(
    'checklistItem',
    { repairId: { to: 'repair', optional: true }, documentId: { to: 'document', optional: true } },
    [
      'kind TEXT NOT NULL',
      'text TEXT NOT NULL',
      'source TEXT',
      'touched INTEGER NOT NULL',
      'position REAL NOT NULL',
      'state TEXT NOT NULL',
      'doneBy TEXT',
      'doneAt TEXT',
    ],
  ),
  ...dealTable(
    'attachment',
    {
      findingId: { to: 'finding', optional: true },
      repairId: { to: 'repair', optional: true },
      checklistItemId: { to: 'checklistItem', optional: true },
    },
    [
      'name TEXT NOT NULL',
      'fileKey TEXT NOT NULL',
      'byteSize INTEGER NOT NULL',
      'createdAt TEXT NOT NULL',
    ],
  ),
  index('attachment', 'fileKey'),
]
