export * from './camera'
export { photoDataUri } from './jpeg'
export * from './types'
