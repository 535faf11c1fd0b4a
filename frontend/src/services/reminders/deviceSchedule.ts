import type { ScheduledDeadline } from '@deal-workspace/shared'
import { AppState } from 'react-native'
import { createStore } from 'zustand'
import type { Topic, Touch } from '@/database'
import { calendar } from '../calendar'
import { notifier } from '../notifier'
import type { OpenWorkspace } from '../openWorkspace'
import { takeTurns } from '../takeTurns'
import { linkToCalendar, reconcileCalendar } from './reconcileCalendar'
import { reconcileReminders, type ReminderState } from './reconcileReminders'

const relevantTypes: Topic[] = [
  'deadline',
  'transaction',
  'terms',
  'property',
  'workspace',
  'member',
]

export interface ScheduleState extends ReminderState {
  reminderError: unknown
  calendarError: unknown
  /** The user was refused an event, or events are out of date, for want of permission. */
  isCalendarDenied: boolean
}

export type CalendarOutcome = 'added' | 'downloaded' | 'denied'

/** Keeps the device's reminders and calendar events in step with the open workspaces' deadlines. */
export class DeviceSchedule {
  readonly state = createStore<ScheduleState>(() => ({
    permission: 'unasked',
    hasReminders: false,
    fullUntil: null,
    reminderError: null,
    calendarError: null,
    isCalendarDenied: false,
  }))

  private readonly inTurn = takeTurns()
  private next: { renew: boolean; done: Promise<void> } | undefined
  private hasAsked = false
  private workspaces: readonly OpenWorkspace[] | undefined

  /** Reconciles now, after each write and on each return to the app. Returns how to stop. */
  start(workspaces: readonly OpenWorkspace[]): () => void {
    this.workspaces = workspaces
    const stops = workspaces.map(({ store }) =>
      store.onChange((touches) => void this.follow(touches)),
    )
    const foreground = AppState.addEventListener('change', (status) => {
      if (status === 'active') void this.reconcile({ renew: true })
    })
    void this.reconcile({ renew: true })
    return () => {
      for (const stop of stops) stop()
      foreground.remove()
    }
  }

  /** Calls that arrive while one is waiting its turn share it. A failure goes into `state`. */
  reconcile({ renew = false } = {}): Promise<void> {
    this.next ??= {
      renew,
      done: this.inTurn(async () => {
        const options = { renew: Boolean(this.next?.renew) }
        this.next = undefined
        if (!this.workspaces) return
        await this.updateReminders(this.workspaces, options)
        await this.updateCalendar(this.workspaces)
      }),
    }
    this.next.renew ||= renew
    return this.next.done
  }

  async askToNotify(): Promise<void> {
    this.hasAsked = true
    try {
      await notifier.requestPermission()
      await this.reconcile()
    } catch (reminderError) {
      this.state.setState({ reminderError })
    }
  }

  async addToCalendar(
    { store }: OpenWorkspace,
    deadlines: readonly ScheduledDeadline[],
  ): Promise<CalendarOutcome> {
    if (calendar.kind === 'file') {
      await calendar.download(deadlines)
      return 'downloaded'
    }
    if (!(await calendar.requestPermission())) {
      this.state.setState({ isCalendarDenied: true })
      return 'denied'
    }
    const ids = deadlines.map(({ id }) => id)
    await this.inTurn(() => linkToCalendar(store.db, ids))
    await this.reconcile()
    const { calendarError } = this.state.getState()
    if (calendarError) throw calendarError
    return 'added'
  }

  private async follow(touches: readonly Touch[]): Promise<void> {
    if (!touches.some(({ type }) => relevantTypes.includes(type))) return
    await this.reconcile()
    const { permission, hasReminders } = this.state.getState()
    if (permission === 'unasked' && hasReminders && !this.hasAsked) await this.askToNotify()
  }

  private async updateReminders(
    workspaces: readonly OpenWorkspace[],
    options: { renew: boolean },
  ): Promise<void> {
    try {
      // After a failure, what the device lists cannot be trusted.
      const renew = options.renew || Boolean(this.state.getState().reminderError)
      const reminders = await reconcileReminders(workspaces, { renew })
      this.state.setState({ ...reminders, reminderError: null })
    } catch (reminderError) {
      this.state.setState({ reminderError })
    }
  }

  private async updateCalendar(workspaces: readonly OpenWorkspace[]): Promise<void> {
    if (calendar.kind === 'file') return
    try {
      let isCalendarDenied = this.state.getState().isCalendarDenied && !(await calendar.isAllowed())
      for (const { store } of workspaces)
        if (!(await reconcileCalendar(calendar, store.db))) isCalendarDenied = true
      this.state.setState({ isCalendarDenied, calendarError: null })
    } catch (calendarError) {
      this.state.setState({ calendarError })
    }
  }
}
