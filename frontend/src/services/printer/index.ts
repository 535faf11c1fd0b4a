export * from './htmlToPdf'
export * from './printoutFile'
