export * from './components/DealScreen'
