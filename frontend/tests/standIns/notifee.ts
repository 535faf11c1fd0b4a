import { AppRegistry, DeviceEventEmitter, NativeModules, Platform } from 'react-native'

const isAndroid = Platform.OS === 'android'
const MOST_PENDING = isAndroid ? 50 : 64
const EXACT_ALARM_TYPES = [2, 3, 4]
const EVENT = 'app.notifee.notification-event'
const PRESS = 1
const DISPLAYED = 1

interface Notification {
  id: string
  title: string
  body: string
  android?: { channelId: string }
}
interface Trigger {
  timestamp: number
  alarmManager?: { type: number }
}

const untouched = () => ({
  permission: 'unasked' as 'unasked' | 'granted' | 'denied',
  /** What the user answers when asked. */
  answer: 'granted' as 'granted' | 'denied',
  timesAsked: 0,
  timesSentToSettings: 0,
  allowsExactAlarms: false,
  isChannelBlocked: false,
  /** Set to make scheduling wait, or fail. */
  beforeScheduling: undefined as (() => Promise<void>) | undefined,
  channels: new Set<string>(),
  triggers: new Map<string, { notification: Notification; trigger: Trigger }>(),
  /** What has rung and is still in the notification centre. */
  displayed: new Map<string, Notification>(),
  launchedBy: null as Notification | null,
})

/** The system's side of Notifee. The library's own JavaScript, with its validation, runs above it. */
export const notifications = untouched()

/** What will ring, soonest first. */
export const pendingReminders = () =>
  [...notifications.triggers.values()]
    .sort((left, right) => left.trigger.timestamp - right.trigger.timestamp)
    .map(({ notification: { id, title, body }, trigger }) => ({
      id,
      title,
      body,
      at: new Date(trigger.timestamp).toISOString(),
    }))

/** Rings the reminders whose time has come. */
export function ringDueReminders() {
  const due = [...notifications.triggers.values()].filter(
    ({ trigger }) => trigger.timestamp <= Date.now(),
  )
  for (const { notification } of due) {
    notifications.triggers.delete(notification.id)
    notifications.displayed.set(notification.id, notification)
  }
  return due.map(({ notification }) => notification)
}

export function tapReminder(notification: Notification, { launchesApp = false } = {}) {
  if (launchesApp && isAndroid) notifications.launchedBy = notification
  else DeviceEventEmitter.emit(EVENT, { type: PRESS, detail: { notification } })
}

async function getNotificationSettings() {
  const statuses = { unasked: isAndroid ? 0 : -1, denied: 0, granted: 1 }
  return {
    authorizationStatus: statuses[notifications.permission],
    android: { alarm: Number(notifications.allowsExactAlarms) },
  }
}

AppRegistry.registerHeadlessTask = () => undefined

NativeModules.NotifeeApiModule = {
  ANDROID_API_LEVEL: 34,
  addListener: () => undefined,
  removeListeners: () => undefined,
  getNotificationSettings,
  async requestPermission() {
    notifications.timesAsked++
    if (notifications.permission === 'unasked') notifications.permission = notifications.answer
    return getNotificationSettings()
  },
  openNotificationSettings: async () => void notifications.timesSentToSettings++,
  createChannel: async ({ id }: { id: string }) => void notifications.channels.add(id),
  isChannelBlocked: async () => notifications.isChannelBlocked,
  getInitialNotification: async () =>
    notifications.launchedBy && { notification: notifications.launchedBy },
  getTriggerNotifications: async () => [...notifications.triggers.values()],
  cancelTriggerNotification: async (id: string) => void notifications.triggers.delete(id),
  getDisplayedNotifications: async () =>
    [...notifications.displayed].map(([id, notification]) => ({ id, notification })),
  cancelDisplayedNotification: async (id: string) => void notifications.displayed.delete(id),
  cancelAllNotificationsWithIds: async (ids: string[], type: number) =>
    ids.forEach((id) => notifications[type === DISPLAYED ? 'displayed' : 'triggers'].delete(id)),

  /** As on the phones, a reminder that cannot be kept is dropped without an error. */
  async createTriggerNotification(notification: Notification, trigger: Trigger) {
    await notifications.beforeScheduling?.()
    const { triggers, channels, allowsExactAlarms } = notifications
    if (!triggers.has(notification.id) && triggers.size >= MOST_PENDING) return
    if (isAndroid && !channels.has(notification.android!.channelId)) return
    if (isAndroid && !allowsExactAlarms && EXACT_ALARM_TYPES.includes(trigger.alarmManager!.type))
      return
    triggers.set(notification.id, { notification, trigger })
  },
}

export const resetNotifications = () => void Object.assign(notifications, untouched())

beforeEach(resetNotifications)
