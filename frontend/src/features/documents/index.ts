export * from './components/DocumentsSection'
