export * from './camera'
export { pictureDataUri, PICTURES_AT_ONCE } from './scaling'
export * from './types'
