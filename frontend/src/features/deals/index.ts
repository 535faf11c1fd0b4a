export * from './components/DealsScreen'
