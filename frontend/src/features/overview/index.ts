export * from './components/OverviewSection'
