export * from './syncOnce'
