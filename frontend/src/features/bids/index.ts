export * from './components/BidsSection'
export * from './components/NewBidRequestSheet'
