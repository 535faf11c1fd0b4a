export * from './components/BidsSection'
