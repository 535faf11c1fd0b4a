export * from './api'
export * from './defaultServer'
export * from './http'
export * from './serverAddress'
