export * from './publish'
export * from './pull'
export * from './push'
