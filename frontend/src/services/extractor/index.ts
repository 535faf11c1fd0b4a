export * from './localExtractor'
export * from './pdfTextExtractor'
export type * from './types'
