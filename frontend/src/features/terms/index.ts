export * from './components/TermsSection'
