import { dealTable, index, recordTable } from '../tables'

export const dealTables: string[] = [
  ...recordTable('workspace', {}, [
    'kind TEXT NOT NULL',
    'name TEXT NOT NULL',
    'brokerage TEXT',
    'country TEXT NOT NULL',
    'timeZone TEXT NOT NULL',
    'defaultReminderMinutes INTEGER NOT NULL',
    'createdAt TEXT NOT NULL',
  ]),
  ...recordTable('person', {}, [
    'name TEXT NOT NULL',
    'role TEXT NOT NULL',
    'company TEXT',
    'email TEXT',
    'phone TEXT',
    'searchText TEXT NOT NULL',
    'emailKey TEXT',
    'phoneKey TEXT',
  ]),
  index('person', 'emailKey'),
  index('person', 'phoneKey'),
  index('person', 'searchText'),
  index('person', 'role', 'searchText'),
  ...recordTable('property', {}, [
    'address TEXT NOT NULL',
    'city TEXT',
    'region TEXT',
    'postal TEXT',
    'type TEXT NOT NULL',
    'listPriceCents INTEGER',
  ]),
  ...recordTable('transaction', { propertyId: { to: 'property' } }, [
    'side TEXT NOT NULL',
    'stage TEXT NOT NULL',
    'earlierStages TEXT NOT NULL',
    'cancelReason TEXT',
    'assignedUserId TEXT',
    'createdAt TEXT NOT NULL',
    'updatedAt TEXT NOT NULL',
  ]),
  ...dealTable('participant', { personId: { to: 'person' } }, [
    'role TEXT NOT NULL',
    'isClient INTEGER NOT NULL',
  ]),
]
