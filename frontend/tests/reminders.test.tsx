import { act, screen, waitFor } from 'expo-router/testing-library'
import { Linking } from 'react-native'
import { calendarEvents, phoneCalendar } from './standIns/calendar'
import { notifications, pendingReminders, ringDueReminders, tapReminder } from './standIns/notifee'
import {
  fill,
  gone,
  launchApp,
  leaveAndReturn,
  openTab,
  quitApp,
  see,
  startApp,
  tap,
} from './support/app'
import { setClock } from './support/clock'
import { addProperty, enterTerms } from './support/deals'

const inspection = /^Inspection/

async function startWithInspectionDeadline() {
  await startApp({ now: '2025-03-03T18:00:00Z' })
  await addProperty('12 Alder Lane')
  expect(notifications.timesAsked).toBe(0)
  await enterTerms({ 'Acceptance date': '2025-03-03', 'Inspection days': '10' })
  await openTab('Deadlines')
}

test('acceptance 3: a 10-day inspection contingency makes a deadline, and a reminder is scheduled', async () => {
  await startWithInspectionDeadline()

  await see(/Mar 13, 2025/)
  await see('Reminds Wed Mar 12, 9:00 AM')
  expect(notifications.timesAsked).toBe(1)
  // 09:00 in Chicago, where the clocks went forward on March 9.
  expect(pendingReminders()).toEqual([
    {
      id: expect.any(String),
      title: expect.stringMatching(inspection),
      body: 'Due Thu Mar 13 · 12 Alder Lane',
      at: '2025-03-12T14:00:00.000Z',
    },
  ])
})

test('acceptance 4: with calendar permission denied, the button leads to Settings and the deadline stays', async () => {
  phoneCalendar.answer = 'denied'
  await startWithInspectionDeadline()
  await tap(inspection)
  expect(phoneCalendar.timesAsked).toBe(0)
  await tap('Add to Calendar')

  await tap('Enable in Settings')
  expect(Linking.openSettings).toHaveBeenCalledTimes(1)
  expect(calendarEvents()).toEqual([])
  await see(/Mar 13, 2025/)

  await leaveAndReturn(() => (phoneCalendar.permission = 'granted'))
  await tap('Add to Calendar')
  await see('1 date in your calendar')
  expect(calendarEvents()).toEqual([
    {
      title: expect.stringMatching(/^Inspection.* · 12 Alder Lane$/),
      day: '2025-03-13',
      calendar: 'Work',
    },
  ])

  await tap('Delete')
  await tap('Delete deadline')
  await waitFor(() => expect([...calendarEvents(), ...pendingReminders()]).toEqual([]))
})

test('denied notifications lose nothing, and a tapped reminder opens its deadline', async () => {
  notifications.answer = 'denied'
  await startWithInspectionDeadline()
  await see('Notifications are off')
  await see('Enable in Settings')
  expect(pendingReminders()).toEqual([])

  await leaveAndReturn(() => (notifications.permission = 'granted'))
  await gone('Enable in Settings')
  await tap('Add deadline')
  await fill({ Title: 'Survey', 'Due date': '3/20/2025' })
  await tap('Save deadline')
  await waitFor(() => expect(pendingReminders()).toHaveLength(2))

  await openTab('Overview')
  setClock('2025-03-12T14:00:00Z')
  await act(async () => tapReminder(ringDueReminders()[0]!))
  await screen.findByRole('heading', { name: inspection })
  await screen.findByRole('button', { name: 'Mark done' })

  quitApp()
  setClock('2025-03-19T14:00:00Z')
  tapReminder(ringDueReminders()[0]!, { launchesApp: true })
  launchApp()
  await screen.findByRole('heading', { name: 'Survey' })
  await see('Reminder was due Wed Mar 19, 9:00 AM')
  expect(pendingReminders()).toEqual([])
})
