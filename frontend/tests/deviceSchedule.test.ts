import {
  addDeadline,
  addProperty,
  createDeadline,
  dealAction,
  setDeadlineStatus,
  shiftDate,
} from '@deal-workspace/shared'
import { plainProperty } from '@deal-workspace/shared/testing'
import { Platform } from 'react-native'
import { findScheduledDeadlines } from '@/database/queries/scheduledDeadlines'
import { DeviceSchedule } from '@/services/reminders'
import { calendarEvents, phoneCalendar } from './standIns/calendar'
import { notifications, pendingReminders, ringDueReminders } from './standIns/notifee'
import { setClock } from './support/clock'
import { openBareWorkspace } from './support/workspaces'

const isAndroid = Platform.OS === 'android'
let stop = () => undefined as void
afterEach(() => stop())

async function setUp() {
  setClock('2025-03-03T18:00:00Z')
  const workspace = await openBareWorkspace('local', 'America/Chicago')
  const transactionId = await workspace.run(addProperty, plainProperty)
  const schedule = new DeviceSchedule()
  const add = (title = 'Survey') =>
    workspace.run(addDeadline, {
      transactionId,
      title,
      due: '2025-03-20',
      cutoffTime: null,
      reminderMinutes: 0,
    })
  async function start() {
    stop = schedule.start([workspace])
    await schedule.reconcile()
  }
  return { workspace, transactionId, schedule, add, start }
}

test('launching never asks for permission', async () => {
  const { add, start, schedule } = await setUp()
  await add()
  await start()
  expect(notifications.timesAsked + phoneCalendar.timesAsked).toBe(0)
  expect(schedule.state.getState()).toMatchObject({ permission: 'unasked', hasReminders: true })
})

describe('with notifications allowed', () => {
  beforeEach(() => void (notifications.permission = 'granted'))

  test('of 600 open deadlines the nearest 50 are scheduled, and refilled', async () => {
    const { workspace, transactionId, schedule, start } = await setUp()
    const addMany = dealAction((draft, deal) => {
      for (let number = 599; number >= 0; number--)
        createDeadline(draft, deal, {
          title: `${number}`,
          dueDate: shiftDate('2025-03-05', number),
        })
    })
    await workspace.run(addMany, { transactionId })
    const held = () => pendingReminders().map(({ title }) => Number(title))
    const fiftyFrom = (first: number) => Array.from({ length: 50 }, (_, step) => first + step)

    await start()
    expect(held()).toEqual(fiftyFrom(0))
    expect(schedule.state.getState().fullUntil).toBe('2025-04-22T14:00:00.000Z')

    setClock('2025-03-13T18:00:00Z')
    expect(ringDueReminders()).toHaveLength(10)
    await schedule.reconcile()
    expect(held()).toEqual(fiftyFrom(10))
  })

  test('a write neither waits for the device nor fails with it', async () => {
    const { add, start, schedule } = await setUp()
    await start()
    let fail!: (error: Error) => void
    const stuck = new Promise<void>((reached) => {
      notifications.beforeScheduling = () =>
        new Promise((_, reject) => {
          fail = reject
          reached()
        })
    })
    await add('First')
    await stuck
    await add('Second')

    notifications.beforeScheduling = () => Promise.reject(new Error('No service'))
    fail(new Error('No service'))
    await schedule.reconcile()
    expect(schedule.state.getState().reminderError).toEqual(new Error('No service'))

    notifications.beforeScheduling = undefined
    await schedule.reconcile()
    expect(pendingReminders()).toHaveLength(2)
    expect(schedule.state.getState().reminderError).toBeNull()
  })

  test('a reminder that the system is late with is left to ring', async () => {
    const { add, start, schedule } = await setUp()
    await add()
    await start()
    setClock('2025-03-20T14:10:00Z')
    await schedule.reconcile({ renew: true })
    expect(ringDueReminders()).toHaveLength(1)
    await schedule.reconcile({ renew: true })
    expect(pendingReminders()).toEqual([])
  })

  test('Android gets plain text, exact alarms where allowed, and a blocked channel as denied', async () => {
    const { add, start, schedule } = await setUp()
    await add('<b>Q&A')
    await start()
    const alarmType = () => [...notifications.triggers.values()][0]!.trigger.alarmManager?.type
    expect(pendingReminders()[0]!.title).toBe(isAndroid ? '&lt;b>Q&amp;A' : '<b>Q&A')
    expect(alarmType()).toBe(isAndroid ? 1 : undefined)

    notifications.allowsExactAlarms = true
    await schedule.reconcile({ renew: true })
    expect(alarmType()).toBe(isAndroid ? 3 : undefined)

    notifications.isChannelBlocked = true
    await schedule.reconcile()
    expect(schedule.state.getState().permission).toBe(isAndroid ? 'denied' : 'granted')
  })
})

test('a phone with no writable calendar gets one, and a change waits for lost access', async () => {
  phoneCalendar.calendars = [{ title: 'Holidays', allowsModifications: false }]
  const { workspace, transactionId, schedule, add, start } = await setUp()
  await start()
  const ids = [await add('Survey'), await add('Appraisal')]
  await schedule.addToCalendar(workspace, await findScheduledDeadlines(workspace.store.db, ids))
  expect(phoneCalendar.calendars).toHaveLength(2)
  expect(calendarEvents().map(({ calendar }) => calendar)).toEqual([
    'Deal Workspace',
    'Deal Workspace',
  ])

  phoneCalendar.permission = 'denied'
  await workspace.run(setDeadlineStatus, { transactionId, deadlineId: ids[0]!, status: 'waived' })
  await schedule.reconcile()
  expect(schedule.state.getState().isCalendarDenied).toBe(true)

  phoneCalendar.permission = 'granted'
  await schedule.reconcile()
  expect(schedule.state.getState().isCalendarDenied).toBe(false)
  expect(calendarEvents().map(({ title }) => title)).toEqual(['Appraisal · 12 Alder Lane'])
})
