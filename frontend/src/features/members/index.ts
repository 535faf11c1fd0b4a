export * from './components/MembersScreen'
