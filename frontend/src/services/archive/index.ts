export * from './progress'
export * from './writeDealFile'
export * from './zip'
