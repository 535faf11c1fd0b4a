export { closingPackageFile } from './composePrintout'
export * from './hooks/usePrintout'
