export * from './backupFormat'
export * from './backupLayout'
export * from './dealFile'
