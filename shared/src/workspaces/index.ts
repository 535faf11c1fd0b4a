export * from './actions'
export * from './disclaimer'
export * from './regionActions'
export * from './timeZones'
