export * from './copyDeal'
