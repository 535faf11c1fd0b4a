import { dealTable } from '../tables'

export const termsTables: string[] = [
  ...dealTable('terms', {}, [
    'priceCents INTEGER',
    'earnestMoneyCents INTEGER',
    'financingType TEXT',
    'loanAmountCents INTEGER',
    'concessionsCents INTEGER',
    'acceptanceDate TEXT',
    'closingDate TEXT',
    'inspectionDays INTEGER',
    'financingDays INTEGER',
    'appraisalDays INTEGER',
    'saleDays INTEGER',
    'countUnit TEXT NOT NULL',
    'countRoll TEXT NOT NULL',
  ]),
  ...dealTable('offer', { documentId: { to: 'document', optional: true } }, [
    'kind TEXT NOT NULL',
    'madeBy TEXT NOT NULL',
    'status TEXT NOT NULL',
    'proposed TEXT NOT NULL',
    'replaced TEXT NOT NULL',
    'creditsCents INTEGER',
    'expiresOn TEXT',
    'notes TEXT',
    'createdAt TEXT NOT NULL',
  ]),
]
