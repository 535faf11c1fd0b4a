import type { Reminder } from '@deal-workspace/shared'
import type { Notifier } from './types'

const CHECK_EVERY_MS = 15_000

const reminders = new Map<string, Reminder>()
const rung = new Map<string, Notification>()
const listeners = new Set<(id: string) => void>()

// One long timer would stand still while the computer sleeps, and overflows after 24 days.
setInterval(() => {
  for (const { id, fireAt, title, body } of reminders.values()) {
    if (Date.parse(fireAt) > Date.now()) continue
    reminders.delete(id)
    const notification = new Notification(title, { body, tag: id, requireInteraction: true })
    rung.set(id, notification)
    notification.addEventListener('click', () => {
      notification.close()
      window.focus()
      for (const listener of listeners) listener(id)
    })
  }
}, CHECK_EVERY_MS)

export const notifier: Notifier = {
  async schedule(id, fireAt, title, body) {
    if (Date.parse(fireAt) > Date.now()) reminders.set(id, { id, fireAt, title, body })
  },
  cancel: async (id) => void reminders.delete(id),
  async dismiss(isChosen) {
    for (const [id, notification] of rung) if (isChosen(id)) notification.close()
  },
  pending: async () => [...reminders.values()],
  async permission() {
    if (!('Notification' in window)) return 'denied'
    return Notification.permission === 'default' ? 'unasked' : Notification.permission
  },
  requestPermission: async () => void (await Notification.requestPermission()),
  onOpen(listener) {
    listeners.add(listener)
    return () => listeners.delete(listener)
  },
  settings: {
    steps:
      'Select the icon at the left of the address bar, allow notifications for this site, then reload the page.',
  },
  limitation: 'In a browser, reminders ring only while this page is open on a computer.',
}
