import AsyncStorage from '@react-native-async-storage/async-storage'
import notifee, {
  AlarmType,
  AndroidImportance,
  AndroidNotificationSetting,
  AuthorizationStatus,
  EventType,
  TriggerType,
  type Event,
} from '@notifee/react-native'
import { Linking, Platform } from 'react-native'
import type { Notifier } from './types'

const CHANNEL = { id: 'deadlines', name: 'Deadlines', importance: AndroidImportance.HIGH }
const ASKED_KEY = 'has-asked-to-notify'
const isAndroid = Platform.OS === 'android'

/** Android reads a notification's text as HTML. */
const asText = (text: string): string =>
  isAndroid ? text.replaceAll('&', '&amp;').replaceAll('<', '&lt;') : text

/** Without the alarm permission, which Android 14 withholds, an exact alarm is silently dropped. */
async function alarmType(): Promise<AlarmType> {
  const { android } = await notifee.getNotificationSettings()
  return android.alarm === AndroidNotificationSetting.ENABLED
    ? AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE
    : AlarmType.SET_AND_ALLOW_WHILE_IDLE
}

/** A tap can arrive before any screen listens. */
const taps: { waiting?: string; listener?: (id: string) => void } = {}

async function noteTap({ type, detail: { notification } }: Event): Promise<void> {
  if (type !== EventType.PRESS || !notification?.id) return
  if (taps.listener) taps.listener(notification.id)
  else taps.waiting = notification.id
}

notifee.onForegroundEvent((event) => void noteTap(event))
notifee.onBackgroundEvent(noteTap)

export const notifier: Notifier = {
  async schedule(id, fireAt, title, body) {
    const channelId = await notifee.createChannel({ ...CHANNEL, sound: 'default' })
    const alarmManager = isAndroid ? { type: await alarmType() } : undefined
    const timestamp = Date.parse(fireAt)
    if (timestamp <= Date.now()) return
    await notifee.createTriggerNotification(
      {
        id,
        title: asText(title),
        body: asText(body),
        data: { fireAt, title, body },
        android: { channelId, smallIcon: 'ic_reminder', pressAction: { id: 'default' } },
        ios: { sound: 'default' },
      },
      { type: TriggerType.TIMESTAMP, timestamp, alarmManager },
    )
  },

  cancel: (id) => notifee.cancelTriggerNotification(id),

  async dismiss(isChosen) {
    for (const { notification } of await notifee.getDisplayedNotifications()) {
      const { id } = notification
      if (id && isChosen(id)) await notifee.cancelDisplayedNotification(id)
    }
  },

  async pending() {
    return (await notifee.getTriggerNotifications()).map(({ notification: { id, data } }) => ({
      id: String(id),
      fireAt: String(data?.fireAt),
      title: String(data?.title),
      body: String(data?.body),
    }))
  },

  async permission() {
    const { authorizationStatus: status } = await notifee.getNotificationSettings()
    if (status === AuthorizationStatus.NOT_DETERMINED) return 'unasked'
    if (status !== AuthorizationStatus.DENIED)
      return (await notifee.isChannelBlocked(CHANNEL.id)) ? 'denied' : 'granted'
    // Android reports "denied" before it has ever asked.
    return isAndroid && !(await AsyncStorage.getItem(ASKED_KEY)) ? 'unasked' : 'denied'
  },

  async requestPermission() {
    await notifee.requestPermission()
    await AsyncStorage.setItem(ASKED_KEY, 'yes')
  },

  onOpen(listener) {
    let isListening = true
    // iOS reports the launching tap as an event. Android reports it here, and may send the event too.
    void Promise.resolve(isAndroid ? notifee.getInitialNotification() : null).then((launch) => {
      if (!isListening) return
      const id = taps.waiting ?? launch?.notification.id
      Object.assign(taps, { listener, waiting: undefined })
      if (id) listener(id)
    })
    return () => {
      isListening = false
      taps.listener = undefined
    }
  },

  settings: {
    open: () => (isAndroid ? notifee.openNotificationSettings() : Linking.openSettings()),
  },
  limitation: null,
}
