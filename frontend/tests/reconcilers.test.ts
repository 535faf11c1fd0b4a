import * as shared from '@deal-workspace/shared'
import { plainProperty } from '@deal-workspace/shared/testing'
import fc from 'fast-check'
import { DeviceSchedule } from '@/services/reminders'
import { setAppState } from './standIns/appState'
import { calendarEvents, phoneCalendar, resetCalendar } from './standIns/calendar'
import {
  notifications,
  pendingReminders,
  resetNotifications,
  ringDueReminders,
} from './standIns/notifee'
import { closeDatabases } from './standIns/sqlite'
import { moveDeviceTo, setClock } from './support/clock'
import { wipeDisk } from './support/disk'
import { expectedEvents, expectedReminders } from './support/expectedSchedule'
import { openBareWorkspace, type BareWorkspace } from './support/workspaces'

const zones = ['Pacific/Honolulu', 'America/New_York', 'Pacific/Auckland']

/** These weeks take in the clock changes of New York and Auckland. */
const dateOf = (day: number) => shared.shiftDate('2025-03-01', day)

const step = fc.record({
  kind: fc.constantFrom(
    ...(['add', 'add', 'addMany', 'edit', 'edit', 'status', 'delete', 'terms', 'stage'] as const),
    ...([
      'address',
      'zone',
      'deleteProperty',
      'wait',
      'calendar',
      'calendar',
      'userDeletes',
    ] as const),
  ),
  place: fc.nat(1),
  pick: fc.nat(59),
  day: fc.nat(45),
  reminderMinutes: fc.constantFrom(null, 0, 90, 900, 1440, 3 * 1440, 30 * 1440),
})
type Step = typeof step extends fc.Arbitrary<infer Value> ? Value : never

const addMany = shared.dealAction<{ day: number }, void>((draft, deal, { day }) => {
  for (let number = 0; number < 35; number++) {
    const reminderMinutes = (number % 4) * 5 * 1440
    shared.createDeadline(draft, deal, {
      title: 'Draw',
      dueDate: dateOf(day + number),
      reminderMinutes,
    })
  }
})

async function readDeal({ store }: BareWorkspace) {
  const row = await store.db.selectFrom('transaction').select('id').executeTakeFirstOrThrow()
  return shared.dealFrom(await store.read({ transactionIds: [row.id] }))!
}

/** Some edits are refused, such as closing a deal that has no price. Those must change nothing. */
async function edit(workspace: BareWorkspace, deal: shared.Deal, step: Step) {
  const { kind, pick, day, reminderMinutes } = step
  const { store } = workspace
  const transactionId = deal.transaction.id
  const propertyId = deal.property.id
  const deadlineId = deal.deadlines[pick % deal.deadlines.length]?.id ?? transactionId
  const oneOf = <Item>(...items: Item[]) => items[pick % items.length]!
  const values = {
    transactionId,
    title: `Task ${pick}`,
    due: dateOf(day),
    cutoffTime: null,
    reminderMinutes,
  }

  switch (kind) {
    case 'add':
      return workspace.run(shared.addDeadline, values)
    case 'addMany':
      return workspace.run(addMany, { transactionId, day })
    case 'edit':
      return store.write(shared.editDeadline, { ...values, deadlineId })
    case 'status': {
      const status = (['open', 'done', 'waived'] as const)[day % 3]!
      return store.write(shared.setDeadlineStatus, { transactionId, deadlineId, status })
    }
    case 'delete':
      return store.write(shared.deleteDeadline, { transactionId, deadlineId })
    case 'terms': {
      const dates = { acceptanceDate: dateOf(day % 10), closingDate: dateOf(10 + day) }
      const terms = { ...dates, priceCents: 100, inspectionDays: oneOf(null, 5, 10) }
      return workspace.run(shared.saveTerms, { transactionId, terms })
    }
    case 'stage':
      if (deal.transaction.stage !== 'offer')
        return workspace.run(shared.undoStageChange, { transactionId })
      return pick % 2
        ? store.write(shared.advanceStage, { transactionId, stage: 'closed' })
        : workspace.run(shared.cancelDeal, { transactionId, cancelReason: 'Fell through' })
    case 'address':
      return workspace.run(shared.editProperty, {
        ...plainProperty,
        transactionId,
        propertyId,
        address: `${pick} Elm St`,
      })
    case 'zone':
      return workspace.run(shared.setRegion, { timeZone: oneOf(...zones) })
    default:
      await workspace.run(shared.deleteProperty, {
        propertyId,
        typedAddress: deal.property.address,
      })
      return workspace.run(shared.addProperty, plainProperty)
  }
}

async function play(steps: Step[]) {
  wipeDisk()
  resetNotifications()
  resetCalendar()
  notifications.permission = 'granted'
  setClock('2025-03-03T18:00:00Z')
  const workspaces = [
    await openBareWorkspace('local', 'America/New_York'),
    await openBareWorkspace('brokerage', 'Pacific/Auckland'),
  ]
  for (const { run } of workspaces) await run(shared.addProperty, plainProperty)
  const schedule = new DeviceSchedule()
  const stop = schedule.start(workspaces)
  const inCalendar = new Set<string>()

  async function addToCalendar(
    workspace: BareWorkspace,
    keep: (id: string, at: number) => boolean,
  ) {
    const deal = await readDeal(workspace)
    const chosen = deal.deadlines.filter(({ id }, at) => keep(id, at))
    for (const { id } of chosen) inCalendar.add(id)
    await schedule.addToCalendar(
      workspace,
      chosen.map((one) => shared.scheduledDeadline(one, deal)),
    )
  }

  try {
    for (const step of steps) {
      const workspace = workspaces[step.place]!
      if (step.kind === 'wait') {
        setClock(Date.now() + step.day * 5 * 3_600_000)
        ringDueReminders()
        setAppState('active')
      } else if (step.kind === 'calendar') {
        await addToCalendar(workspace, (_, at) => at % (1 + (step.pick % 3)) === 0)
      } else if (step.kind === 'userDeletes') {
        phoneCalendar.events.delete([...phoneCalendar.events.keys()][0] ?? '')
        for (const each of workspaces) await addToCalendar(each, (id) => inCalendar.has(id))
      } else {
        await edit(workspace, await readDeal(workspace), step)
      }
      // Nothing here asks for a reconciling: the write or the return to the app has to.
      await jest.advanceTimersByTimeAsync(0)

      const deals = await Promise.all(workspaces.map(readDeal))
      const held = pendingReminders().map(
        ({ at, id, title }) => `${at} ${id.slice(0, 36)} ${title}`,
      )
      expect(held.sort()).toEqual(expectedReminders(deals))
      const events = calendarEvents().map(({ day, title }) => `${day} ${title}`)
      expect(events.sort()).toEqual(expectedEvents(deals, inCalendar))
      expect(schedule.state.getState()).toMatchObject({ reminderError: null, calendarError: null })
    }
  } finally {
    stop()
    closeDatabases()
  }
}

test.each(zones)(
  'after any edits, a device in %s holds exactly the reminders and events that it should',
  async (zone) => {
    moveDeviceTo(zone)
    expect(Intl.DateTimeFormat().resolvedOptions().timeZone).toBe(zone)
    const sequences = fc.array(step, { minLength: 20, maxLength: 30 })
    await fc.assert(fc.asyncProperty(sequences, play), {
      seed: zones.indexOf(zone),
      numRuns: 5,
      endOnFailure: true,
    })
  },
)
