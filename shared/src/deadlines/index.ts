export * from './concerns'
export * from './live'
export * from './rules'
