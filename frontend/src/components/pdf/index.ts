export * from './PdfView'
export * from './types'
