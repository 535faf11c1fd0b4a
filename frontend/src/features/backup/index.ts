export * from './components/BackupSettings'
export * from './components/RestoreButton'
