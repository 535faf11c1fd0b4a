export * from './components/AddFindingButton'
export * from './components/InspectionSection'
