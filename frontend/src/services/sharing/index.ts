export * from './shareFile'
export * from './types'
