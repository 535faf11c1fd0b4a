export * from './components/ExportDealButton'
export * from './components/PropertyExports'
