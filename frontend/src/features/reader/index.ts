export * from './components/ReaderScreen'
