export * from './components/InspectionSection'
