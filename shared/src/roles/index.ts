export * from './checkRole'
export * from './permissions'
