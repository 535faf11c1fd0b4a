export * from './JobProgress'
export * from './useJob'
