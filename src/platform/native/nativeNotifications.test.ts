import * as ExpoNotifications from 'expo-notifications';
import { Platform } from 'react-native';

import { nativeNotifications } from './nativeNotifications';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { NONE: 2, HIGH: 6 },
  AndroidNotificationVisibility: { PRIVATE: 2 },
  PermissionStatus: { GRANTED: 'granted' },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  addNotificationResponseReceivedListener: jest.fn(),
  cancelAllScheduledNotificationsAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
}));

const GRANTED = { status: 'granted', granted: true, canAskAgain: true };
const NOTIFICATION = { id: 'date-1', title: 'Hearing', body: 'Soon', fireAtMs: Date.UTC(2099, 0) };

beforeEach(() => jest.resetAllMocks());

test.each([
  [GRANTED, 'granted'],
  [{ status: 'undetermined', granted: false, canAskAgain: true }, 'undetermined'],
  [{ status: 'denied', granted: false, canAskAgain: true }, 'undetermined'],
  [{ status: 'denied', granted: false, canAskAgain: false }, 'denied'],
  [{ status: 'denied', granted: true, canAskAgain: true }, 'denied'],
])('maps the permission %p to %p', async (response, expectedStatus) => {
  ExpoNotifications.getPermissionsAsync.mockResolvedValue(response);

  expect(await nativeNotifications.getPermission()).toBe(expectedStatus);
});

test('reports a blocked Android channel as denied', async () => {
  ExpoNotifications.getPermissionsAsync.mockResolvedValue(GRANTED);
  ExpoNotifications.getNotificationChannelAsync.mockResolvedValue({ importance: 2 });

  expect(await nativeNotifications.getPermission()).toBe(
    Platform.select({ android: 'denied', ios: 'granted' }),
  );
});

test('reports a refused prompt as denied even when the system would ask again', async () => {
  const response = { status: 'denied', granted: false, canAskAgain: true };
  ExpoNotifications.getPermissionsAsync.mockResolvedValue(response);

  expect(await nativeNotifications.requestPermission('Reminders')).toBe('denied');
});

test('creates the channel on Android only', async () => {
  await nativeNotifications.schedule(NOTIFICATION, 'Recordatorios');

  expect(ExpoNotifications.setNotificationChannelAsync.mock.calls).toEqual(
    Platform.select({
      android: [['reminders', expect.objectContaining({ name: 'Recordatorios' })]],
      ios: [],
    }),
  );
});

test('schedules a date trigger in the channel, under the given id', async () => {
  await nativeNotifications.schedule(NOTIFICATION, 'Reminders');

  expect(ExpoNotifications.scheduleNotificationAsync.mock.lastCall[0]).toMatchObject({
    identifier: 'date-1',
    trigger: { type: 'date', date: NOTIFICATION.fireAtMs, channelId: 'reminders' },
  });
});

test('lists the fire time although the trigger reports only an interval', async () => {
  await nativeNotifications.schedule(NOTIFICATION, 'Reminders');
  const [request] = ExpoNotifications.scheduleNotificationAsync.mock.lastCall;
  ExpoNotifications.getAllScheduledNotificationsAsync.mockResolvedValue([
    { ...request, trigger: { type: 'timeInterval', seconds: 60 } },
  ]);

  expect(await nativeNotifications.listScheduled()).toEqual([NOTIFICATION]);
});

test('restores the Android alarm of an earlier process once', async () => {
  ExpoNotifications.getAllScheduledNotificationsAsync.mockResolvedValue([
    { identifier: 'earlier', content: { data: { fireAtMs: NOTIFICATION.fireAtMs } } },
  ]);

  await nativeNotifications.listScheduled();
  await nativeNotifications.listScheduled();

  expect(ExpoNotifications.scheduleNotificationAsync).toHaveBeenCalledTimes(
    Platform.select({ android: 1, ios: 0 }),
  );
});

test('deleteAll covers scheduled and delivered notifications', async () => {
  await nativeNotifications.deleteAll();

  expect(ExpoNotifications.cancelAllScheduledNotificationsAsync).toHaveBeenCalled();
  expect(ExpoNotifications.dismissAllNotificationsAsync).toHaveBeenCalled();
});

test('reports the tap that launched the app once', () => {
  ExpoNotifications.getLastNotificationResponse.mockReturnValue({});
  ExpoNotifications.clearLastNotificationResponse.mockImplementation(() =>
    ExpoNotifications.getLastNotificationResponse.mockReturnValue(null),
  );
  const listener = jest.fn();

  nativeNotifications.subscribeToTaps(listener);
  nativeNotifications.subscribeToTaps(listener);

  expect(listener).toHaveBeenCalledTimes(1);
});

test('reports a tap while the app runs', () => {
  const listener = jest.fn();
  nativeNotifications.subscribeToTaps(listener);

  ExpoNotifications.addNotificationResponseReceivedListener.mock.lastCall[0]({});

  expect(listener).toHaveBeenCalledTimes(1);
});
