export * from './sampleDeal'
export * from './sampleReport'
