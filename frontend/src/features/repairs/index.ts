export * from './components/RepairStatusChip'
export * from './components/RepairTotals'
export * from './components/RepairsSection'
