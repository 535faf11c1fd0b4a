import { keysOf } from './kind'

export const sectionLabels = {
  overview: 'Overview',
  terms: 'Terms',
  deadlines: 'Deadlines',
  documents: 'Documents',
  inspection: 'Inspection',
  bids: 'Bids',
  repairs: 'Repairs',
  checklist: 'Checklist',
  activity: 'Activity',
}

export type Section = keyof typeof sectionLabels
export const sections = keysOf(sectionLabels)
