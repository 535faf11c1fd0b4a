export * from './components/AssigneeRow'
