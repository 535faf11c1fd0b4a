export * from './components/PrintoutSheet'
export * from './printablePhotos'
