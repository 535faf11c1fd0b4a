export * from './components/GenerateSheet'
