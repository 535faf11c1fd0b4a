export * from './MissingScreen'
export * from './routes'
