export * from './components/ReviewScreen'
