export * from './actions'
export * from './files'
export * from './owner'
