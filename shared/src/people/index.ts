export * from './personActions'
