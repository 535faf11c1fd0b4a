export * from './components/OtherDealsGroup'
