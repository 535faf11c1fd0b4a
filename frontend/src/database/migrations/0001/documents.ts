import { dealTable, index } from '../tables'

export const documentTables: string[] = [
  ...dealTable('document', {}, [
    'title TEXT NOT NULL',
    'category TEXT NOT NULL',
    'fileKey TEXT NOT NULL',
    'byteSize INTEGER NOT NULL',
    'pageCount INTEGER',
    'status TEXT NOT NULL',
    'uploadedAt TEXT NOT NULL',
  ]),
  index('document', 'fileKey'),
  ...dealTable('signatureStep', { documentId: { to: 'document' }, personId: { to: 'person' } }, [
    'position INTEGER NOT NULL',
    'status TEXT NOT NULL',
    'at TEXT',
  ]),
  ...dealTable('fieldSuggestion', { documentId: { to: 'document' } }, [
    'page INTEGER NOT NULL',
    'label TEXT NOT NULL',
    'value TEXT NOT NULL',
    'target TEXT NOT NULL',
    'excerpt TEXT NOT NULL',
    'confidence REAL NOT NULL',
    'state TEXT NOT NULL',
  ]),
]
