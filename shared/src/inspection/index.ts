export * from './concerns'
export * from './rules'
