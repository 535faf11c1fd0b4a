export * from './htmlToPdf'
export * from './sharePrintout'
