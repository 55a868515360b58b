import {
  addNotificationResponseReceivedListener,
  AndroidImportance,
  AndroidNotificationVisibility,
  cancelAllScheduledNotificationsAsync,
  cancelScheduledNotificationAsync,
  clearLastNotificationResponse,
  dismissAllNotificationsAsync,
  getAllScheduledNotificationsAsync,
  getLastNotificationResponse,
  getNotificationChannelAsync,
  getPermissionsAsync,
  PermissionStatus as SystemPermissionStatus,
  requestPermissionsAsync,
  SchedulableTriggerInputTypes,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
} from 'expo-notifications';
import { Platform } from 'react-native';

import type { Notifications, PermissionStatus, ScheduledNotification } from '../reminderServices';

const CHANNEL_ID = 'reminders';

/** The notifications that this process has scheduled. */
const scheduledIds = new Set<string>();

/** Creates the Android channel, or renames it after a change of language. */
async function setChannel(name: string): Promise<void> {
  if (Platform.OS !== 'android') return;
  await setNotificationChannelAsync(CHANNEL_ID, {
    name,
    importance: AndroidImportance.HIGH,
    lockscreenVisibility: AndroidNotificationVisibility.PRIVATE,
  });
}

async function isChannelBlocked(): Promise<boolean> {
  if (Platform.OS !== 'android') return false;
  const channel = await getNotificationChannelAsync(CHANNEL_ID);
  return channel?.importance === AndroidImportance.NONE;
}

async function getPermission(): Promise<PermissionStatus> {
  const { status, granted, canAskAgain } = await getPermissionsAsync();
  // Android reports `denied` before the first prompt, and `granted` with notifications off.
  if (status !== SystemPermissionStatus.GRANTED) {
    return canAskAgain && !granted ? 'undetermined' : 'denied';
  }
  return (await isChannelBlocked()) ? 'denied' : 'granted';
}

async function scheduleNotification({ id, title, body, fireAtMs }: ScheduledNotification) {
  await scheduleNotificationAsync({
    identifier: id,
    // iOS turns a date trigger into an interval, so `data` keeps the fire time.
    content: { title, body, sound: true, data: { fireAtMs } },
    trigger: {
      type: SchedulableTriggerInputTypes.DATE,
      date: fireAtMs,
      channelId: CHANNEL_ID,
    },
  });
  scheduledIds.add(id);
}

/** A force stop cancels an Android app's alarms, while expo-notifications keeps listing them. */
async function restoreAlarms(notifications: ScheduledNotification[]): Promise<void> {
  for (const notification of notifications) {
    if (scheduledIds.has(notification.id) || notification.fireAtMs <= Date.now()) continue;
    await scheduleNotification(notification);
  }
}

/** expo-notifications shows a notification in the foreground too, unless a handler is set. */
export const nativeNotifications: Notifications = {
  getPermission,

  async requestPermission(channelName) {
    await setChannel(channelName);
    await requestPermissionsAsync({
      ios: { allowAlert: true, allowSound: true },
    });
    return (await getPermission()) === 'granted' ? 'granted' : 'denied';
  },

  async listScheduled() {
    const requests = await getAllScheduledNotificationsAsync();
    const notifications = requests.map(({ identifier, content }) => ({
      id: identifier,
      title: content.title ?? '',
      body: content.body ?? '',
      fireAtMs: Number(content.data?.fireAtMs),
    }));
    if (Platform.OS === 'android') await restoreAlarms(notifications);
    return notifications;
  },

  async schedule(notification, channelName) {
    await setChannel(channelName);
    await scheduleNotification(notification);
  },

  cancel: (id) => cancelScheduledNotificationAsync(id),

  async deleteAll() {
    await Promise.all([cancelAllScheduledNotificationsAsync(), dismissAllNotificationsAsync()]);
  },

  subscribeToTaps(listener) {
    function reportTap() {
      clearLastNotificationResponse();
      listener();
    }
    const subscription = addNotificationResponseReceivedListener(reportTap);
    if (getLastNotificationResponse()) reportTap();
    return () => subscription.remove();
  },
};
