export * from './components/EditsNeed'
export * from './components/ReadOnlyNote'
