export * from './components/ChecklistSection'
