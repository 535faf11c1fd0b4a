export * from './components/BidsSection'
export * from './components/NewBidRequestSheet'
export * from './hooks/useSendRequest'
