export * from './pickFiles'
export * from './types'
