import { dealTable } from '../tables'

export const inspectionTables: string[] = [
  ...dealTable('finding', { documentId: { to: 'document', optional: true } }, [
    'title TEXT NOT NULL',
    'severity TEXT NOT NULL',
    'location TEXT',
    'notes TEXT',
    'page INTEGER',
    'outcome TEXT NOT NULL',
    'creditCents INTEGER',
    'createdAt TEXT NOT NULL',
  ]),
  ...dealTable('bidRequest', {}, [
    'title TEXT NOT NULL',
    'findingIds TEXT NOT NULL',
    'replyBy TEXT',
    'sentAt TEXT',
    'createdAt TEXT NOT NULL',
  ]),
  ...dealTable(
    'bidInvitation',
    { bidRequestId: { to: 'bidRequest' }, contractorId: { to: 'person' } },
    [],
  ),
  ...dealTable(
    'bid',
    {
      bidRequestId: { to: 'bidRequest' },
      contractorId: { to: 'person' },
      documentId: { to: 'document', optional: true },
    },
    [
      'amountCents INTEGER NOT NULL',
      'durationDays INTEGER NOT NULL',
      'notes TEXT',
      'findingIds TEXT NOT NULL',
      'status TEXT NOT NULL',
      'createdAt TEXT NOT NULL',
    ],
  ),
]
