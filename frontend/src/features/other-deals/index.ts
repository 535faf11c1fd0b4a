export * from './components/CancelledNotice'
export * from './components/OtherDealsGroup'
