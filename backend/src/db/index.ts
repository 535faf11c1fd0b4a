export * from './openDatabase'
export * from './tables'
