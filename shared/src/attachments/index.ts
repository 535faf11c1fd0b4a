export * from './actions'
export * from './owner'
