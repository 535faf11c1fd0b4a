export * from './components/DocumentSheet'
export * from './components/DocumentsSection'
export * from './components/FormDocument'
export * from './hooks/useShareDocument'
