export * from './components/RepairsSection'
