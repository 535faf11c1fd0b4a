export * from './components/AppRoot'
export * from './components/HomeTabs'
export * from './components/NotFoundScreen'
