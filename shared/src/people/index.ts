export * from './participants'
export * from './personActions'
export * from './personDeals'
