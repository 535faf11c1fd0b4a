export * from './textSharing'
