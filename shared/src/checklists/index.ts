export * from './actions'
export * from './concerns'
export * from './lists'
export * from './rules'
