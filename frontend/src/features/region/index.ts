export * from './components/RegionSettings'
