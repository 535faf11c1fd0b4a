export * from './components/CopyToWorkspaceRow'
