export * from './components/Attachments'
export * from './components/PhotoRecovery'
export * from './components/Thumbnail'
