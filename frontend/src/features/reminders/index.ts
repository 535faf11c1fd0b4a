export * from './components/CalendarButton'
export * from './components/ReminderNote'
export * from './components/ReminderPermissionNotice'
export * from './components/RemindersProvider'
