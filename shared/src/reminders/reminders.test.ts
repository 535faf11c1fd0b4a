import fc from 'fast-check'
import { describe, expect, test } from 'vitest'
import { calendarFileOf } from './calendarFile'
import { reminderOutlook } from './outlook'
import { remindersOf, reminderTarget } from './plan'
import type { ScheduledDeadline } from './scheduledDeadline'
import { describeReminder } from './wording'

const DAY = 24 * 60
const now = '2025-03-03T18:00:00.000Z'
const survey: ScheduledDeadline = {
  id: 'deadline',
  version: 1,
  transactionId: 'deal',
  title: 'Survey',
  dueDate: '2025-03-10',
  cutoffTime: null,
  status: 'open',
  reminderMinutes: DAY,
  reminderSetAt: now,
  address: '12 Alder Lane',
  stage: 'inspection',
  closingDate: '2025-04-15',
}

describe('when a reminder rings', () => {
  test.each([
    ['the morning of a clock change', 'America/New_York', {}, '2025-03-09T13:00'],
    [
      'whole days across a clock change',
      'America/New_York',
      { reminderMinutes: 2 * DAY },
      '2025-03-08T14:00',
    ],
    ['hours before', 'Pacific/Honolulu', { reminderMinutes: 90 }, '2025-03-10T17:30'],
    ['east of the date line', 'Pacific/Auckland', { dueDate: '2025-04-07' }, '2025-04-05T21:00'],
    ['a half-hour zone', 'Australia/Adelaide', { reminderMinutes: 0 }, '2025-03-09T22:30'],
    [
      'set too late for its offset',
      'America/New_York',
      { reminderMinutes: 30 * DAY },
      '2025-03-10T13:00',
    ],
    [
      'after closing in a closed deal',
      'UTC',
      { stage: 'closed', dueDate: '2025-04-16' },
      '2025-04-15T09:00',
    ],
  ] as const)('%s', (_, zone, change, moment) => {
    expect(reminderOutlook({ ...survey, ...change }, zone)).toEqual({ fireAt: `${moment}:00.000Z` })
  })
})

test.each([
  [{}, {}, 'Reminds Sun Mar 9, 9:00 AM'],
  [{}, { now: '2025-03-09T14:00:00.000Z' }, 'Reminder was due Sun Mar 9, 9:00 AM'],
  [{}, { isAllowed: false }, 'Notifications are off'],
  [
    {},
    { fullUntil: '2025-03-08T15:00:00.000Z' },
    'Reminds Sun Mar 9, 9:00 AM, if you open the app nearer the day',
  ],
  [{ status: 'done' }, {}, 'No reminder: done'],
  [{ status: 'waived' }, {}, 'No reminder: waived'],
  [{ stage: 'cancelled' }, {}, 'No reminder: the deal is cancelled'],
  [{ stage: 'closed', dueDate: '2025-04-15' }, {}, 'No reminder: the deal has closed'],
  [{ dueDate: null }, {}, 'No reminder until it has a date'],
  [{ reminderMinutes: null }, {}, 'No reminder set'],
  [{ dueDate: '2025-03-03' }, {}, 'No reminder: its time had already passed'],
] as const)('with %j and %j, a row says "%s"', (change, conditions, text) => {
  const usual = { timeZone: 'America/Chicago', now, isAllowed: true, fullUntil: null }
  expect(describeReminder({ ...survey, ...change }, { ...usual, ...conditions }).text).toBe(text)
})

test('a reminder names its cutoff, and its id leads back to the deadline', () => {
  const [reminder] = remindersOf('server/user', 'UTC', [{ ...survey, cutoffTime: '17:00' }])
  expect(reminder!.body).toBe('Due Mon Mar 10 by 5:00 PM · 12 Alder Lane')
  expect(reminderTarget(reminder!.id)).toEqual({
    workspaceKey: 'server/user',
    transactionId: 'deal',
    deadlineId: 'deadline',
  })
})

test('any title stays one value of a calendar file, in lines of at most 75 bytes', () => {
  const unit = fc.constantFrom('a', ' ', 'é', '家', '🏠', ';', ',', '\\', 'n', '\n', 'END:VEVENT')
  fc.assert(
    fc.property(fc.string({ unit, size: 'medium' }), (title) => {
      const file = calendarFileOf([{ ...survey, title }], now)
      for (const line of file.split('\r\n')) expect(Buffer.byteLength(line)).toBeLessThanOrEqual(75)
      const summary = /^SUMMARY:(.*)$/m.exec(file.replaceAll('\r\n ', ''))![1]!
      const text = summary.replace(/\\(.)/g, (_, mark) => (mark === 'n' ? '\n' : mark))
      expect(text).toBe(`${title} · 12 Alder Lane`)
    }),
    { seed: 1 },
  )
})
