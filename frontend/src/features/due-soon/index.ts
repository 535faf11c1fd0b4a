export * from './components/DueSoonScreen'
