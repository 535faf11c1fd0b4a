export * from './notifier'
export * from './types'
