export * from './components/DocumentReader'
export * from './components/ReaderScreen'
