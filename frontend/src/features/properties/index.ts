export * from './components/DeletePropertySheet'
export * from './components/PropertySheets'
