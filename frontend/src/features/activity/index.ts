export * from './components/ActivitySection'
export * from './components/WorkspaceActivityScreen'
