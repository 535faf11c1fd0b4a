export * from './components/FormPerson'
export * from './components/PeopleScreen'
export * from './components/PersonPickerSheet'
