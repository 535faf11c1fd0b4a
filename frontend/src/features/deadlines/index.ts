export * from './components/DeadlinesSection'
