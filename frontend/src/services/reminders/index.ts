export * from './deviceSchedule'
