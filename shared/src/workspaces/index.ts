export * from './actions'
export * from './disclaimer'
