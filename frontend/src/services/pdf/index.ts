export * from './storePdf'
