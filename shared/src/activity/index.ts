export * from './describeChange'
export * from './trail'
