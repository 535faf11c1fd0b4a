import type { Instant, Reminder } from '@deal-workspace/shared'

export type NotifierPermission = 'unasked' | 'granted' | 'denied'

export interface Notifier {
  /** Replaces any reminder with this id. A time that has passed is skipped. */
  schedule(id: string, fireAt: Instant, title: string, body: string): Promise<void>
  cancel(id: string): Promise<void>
  /** Takes away the reminders that have rung and still show, where their id is chosen. */
  dismiss(isChosen: (id: string) => boolean): Promise<void>
  /** What the device says that it holds. */
  pending(): Promise<Reminder[]>
  permission(): Promise<NotifierPermission>
  requestPermission(): Promise<void>
  /** Reports each tapped reminder, the one that launched the app included. Returns how to stop. */
  onOpen(listener: (id: string) => void): () => void
  /** Opens the system's settings or, where an app cannot, lists the steps for the user. */
  settings: { open(): Promise<void> } | { steps: string }
  /** What the screen must say about reminders here. */
  limitation: string | null
}
