export * from './components/ProfileSettings'
export * from './components/ProfileSheet'
