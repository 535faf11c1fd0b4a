export { prepareToCount } from './countPages'
export * from './storePdf'
