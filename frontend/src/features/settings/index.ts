export * from './components/SettingsScreen'
