export * from './client'
export * from './storage'
export * from './testServer'
