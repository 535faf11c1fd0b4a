import { beforeEach, expect, test } from 'vitest'
import { runAction } from '../actions'
import { saveTerms } from '../terms'
import { MemoryWorkspace } from '../testing'
import { addHoliday, removeHoliday, setRegion } from '../workspaces'
import {
  addDeadline,
  addMilestones,
  deleteDeadline,
  editDeadline,
  resumeCounting,
  setCounting,
  setDeadlineStatus,
} from './actions'
import { withDateMoves } from './dateMoves'
import { parseTime } from './parseTime'
import { standingOf } from './standing'
import { milestonesOnOffer, suitsDeal } from './templates'
import { explainDate, wordPeriodUnit } from './working'

let workspace: MemoryWorkspace
let transactionId: string
const run = (action, input) => workspace.run(action, { transactionId, ...input })
const setTerms = (terms) => run(saveTerms, { terms })
const unbroken = (text: string) => text.replaceAll('_', '\u00a0')
const deal = () => workspace.deal(transactionId)
const deadline = (source: string) => deal().deadlines.find((one) => one.source === source)!
const dates = () =>
  Object.fromEntries(deal().deadlines.map(({ source, dueDate }) => [source, dueDate]))
const edit = (source: string, changes) =>
  run(editDeadline, { ...deadline(source), deadlineId: deadline(source).id, ...changes })

beforeEach(() => {
  workspace = new MemoryWorkspace()
  transactionId = workspace.addDeal()
  setTerms({
    acceptanceDate: '2026-06-18',
    closingDate: '2026-08-03',
    inspectionDays: 15,
    financingDays: 21,
    appraisalDays: 7,
  })
})

test('by default a contingency is acceptance plus calendar days, even onto a holiday', () => {
  expect(dates()).toEqual({
    inspection: '2026-07-03',
    financing: '2026-07-09',
    appraisal: '2026-06-25',
    closing: '2026-08-03',
  })
})

test("a date follows the deal's counting and the workspace's holidays, and shows its working", () => {
  run(setCounting, { countUnit: 'calendar', countRoll: 'next' })
  expect(explainDate(deadline('inspection'), deal())).toBe(
    unbroken('Acceptance Jun_18 + 15 days = Fri_Jul_3, Independence Day (observed) → Mon_Jul_6'),
  )
  workspace.run(addHoliday, { date: '2026-07-06', name: 'State day' })
  expect(dates().inspection).toBe('2026-07-07')
  workspace.run(removeHoliday, { date: '2026-07-03', name: 'Independence Day (observed)' })
  expect(dates().inspection).toBe('2026-07-03')
})

test('a milestone names the days that count for it', () => {
  run(setCounting, { countUnit: 'business', countRoll: 'none' })
  const units = milestonesOnOffer(deal()).map(({ source, period }) => [
    source,
    wordPeriodUnit(period, deal()),
  ])
  expect(Object.fromEntries(units)).toMatchObject({
    earnestMoney: 'Business days after acceptance',
    closingDisclosure: 'Days before closing, skipping Sundays and holidays',
    walkthrough: 'Days before closing',
  })
})

test('the repair response is not offered for after the inspection contingency', () => {
  setTerms({ inspectionDays: 7 })
  const response = milestonesOnOffer(deal()).find(({ source }) => source === 'repairResponse')
  expect(response?.period.offsetDays).toBe(7)
})

test('a cash land deal starts with no milestone for a loan or a building', () => {
  transactionId = workspace.addDeal({ type: 'land' })
  setTerms({ financingType: 'cash' })
  const ticked = milestonesOnOffer(deal()).filter((milestone) => suitsDeal(milestone, deal()))
  expect(ticked.map(({ source }) => source).join(' ')).toBe(
    'earnestMoney disclosures title walkthrough possession',
  )
})

test('another country recounts with its holidays', () => {
  run(setCounting, { countUnit: 'calendar', countRoll: 'next' })
  workspace.run(setRegion, { country: 'GB' })
  expect(dates().inspection).toBe('2026-07-03')
})

test('a new acceptance date moves open counted dates, and the preview names those that stay', () => {
  run(setDeadlineStatus, { deadlineId: deadline('appraisal').id, status: 'done' })
  edit('financing', { due: '2026-07-15' })
  const input = { transactionId, terms: { acceptanceDate: '2026-06-19' } }
  expect(
    runAction(withDateMoves(saveTerms), workspace.snapshot, input, workspace.context),
  ).toMatchObject({
    result: [
      { title: 'Appraisal contingency', outcome: 'stays' },
      { title: 'Inspection contingency', outcome: 'moves', from: '2026-07-03', to: '2026-07-04' },
      { title: 'Financing contingency', outcome: 'stays' },
    ],
  })
  workspace.run(saveTerms, input)
  expect(dates()).toMatchObject({
    inspection: '2026-07-04',
    financing: '2026-07-15',
    appraisal: '2026-06-25',
  })
  run(resumeCounting, { deadlineId: deadline('financing').id })
  expect(dates().financing).toBe('2026-07-10')
})

test('removing a contingency removes its open deadline, and a deleted one stays away', () => {
  const { id, version } = deadline('appraisal')
  run(deleteDeadline, { deadlineId: deadline('financing').id })
  setTerms({ appraisalDays: null, financingDays: 30 })
  expect(Object.keys(dates())).toEqual(['inspection', 'closing'])
  setTerms({ appraisalDays: 7 })
  expect(deadline('appraisal')).toMatchObject({ id, version: version + 2 })
})

test('milestones are added once, and the Closing Disclosure counts an observed day', () => {
  setTerms({ closingDate: '2026-07-06' })
  const offsets = { earnestMoney: 2, closingDisclosure: -3 }
  run(addMilestones, { offsets })
  run(addMilestones, { offsets })
  expect(deal().deadlines).toHaveLength(6)
  expect(dates()).toMatchObject({ earnestMoney: '2026-06-20', closingDisclosure: '2026-07-01' })
})

test('a deadline can count differently from its deal', () => {
  const due = { anchor: 'acceptance', offsetDays: 3, countUnit: 'business', countRoll: null }
  const id = run(addDeadline, { title: 'Deposit', cutoffTime: null, reminderMinutes: 0, due })
  expect(deal().deadlines.find((one) => one.id === id)?.dueDate).toBe('2026-06-24')
})

test('Missed follows the day and the cutoff, so a corrected acceptance date undoes it', () => {
  const standingAt = (date: string, time: string) =>
    standingOf(deadline('appraisal'), deal(), { date, time })
  expect([standingAt('2026-06-25', '23:59'), standingAt('2026-06-26', '00:00')]).toEqual([
    'upcoming',
    'missed',
  ])
  edit('appraisal', {
    cutoffTime: '17:00',
    due: { anchor: 'acceptance', offsetDays: 7, countUnit: null, countRoll: null },
  })
  expect([standingAt('2026-06-25', '17:00'), standingAt('2026-06-25', '17:01')]).toEqual([
    'upcoming',
    'missed',
  ])
  setTerms({ acceptanceDate: '2026-06-28' })
  expect(standingAt('2026-06-26', '00:00')).toBe('upcoming')
})

test.each([
  ['5 PM', { value: '17:00' }],
  ['5:30p.m.', { value: '17:30' }],
  ['17:00', { value: '17:00' }],
  ['noon', { value: '12:00' }],
  ['5', { message: 'Add AM or PM, such as 5:00 PM.' }],
  ['12 am', { message: expect.stringContaining('Midnight') }],
  ['25:00', { ok: false }],
])('a cutoff typed as %s', (typed, expected) => {
  expect(parseTime(typed)).toMatchObject(expected)
})
