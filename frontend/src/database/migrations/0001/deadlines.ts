import { dealTable, index, recordTable } from '../tables'

export const deadlineTables: string[] = [
  ...recordTable('holidayOverride', {}, [
    'country TEXT NOT NULL',
    'date TEXT NOT NULL',
    'name TEXT NOT NULL',
    'isHoliday INTEGER NOT NULL',
  ]),
  ...dealTable('deadline', {}, [
    'title TEXT NOT NULL',
    'source TEXT',
    'dueDate TEXT',
    'isFixed INTEGER NOT NULL',
    'anchor TEXT',
    'offsetDays INTEGER',
    'countUnit TEXT',
    'countRoll TEXT',
    'cutoffTime TEXT',
    'status TEXT NOT NULL',
    'reminderMinutes INTEGER',
    'reminderSetAt TEXT NOT NULL',
  ]),
  index('deadline', 'status', 'dueDate'),
]
