export * from './actions'
export * from './concerns'
export * from './rules'
