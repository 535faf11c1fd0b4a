export * from './components/ProfileSettings'
