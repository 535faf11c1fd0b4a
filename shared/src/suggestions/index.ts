export * from './actions'
export * from './review'
export * from './scanPages'
export * from './singleTerm'
