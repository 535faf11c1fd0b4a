export * from './fileFolder'
export * from './fileStore'
export * from './types'
