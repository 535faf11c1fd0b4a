export * from './keepInSync'
export { healthy, syncLoopOf, type SyncHealth } from './syncLoop'
