export * from './deviceSchedule'
export { withdrawCalendarEvents } from './reconcileCalendar'
