export * from './components/ReviewButton'
export * from './components/ScanButton'
export * from './components/ScanRecovery'
export * from './components/ScanScreen'
