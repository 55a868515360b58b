import { notificationAsync, selectionAsync } from 'expo-haptics';

import { nativeHaptics } from './nativeHaptics';

jest.mock('expo-haptics', () => ({
  NotificationFeedbackType: { Success: 'success', Error: 'error' },
  notificationAsync: jest.fn(),
  selectionAsync: jest.fn(),
}));

test('plays selection feedback', () => {
  nativeHaptics.play('selection');

  expect(selectionAsync).toHaveBeenCalled();
});

test.each(['success', 'error'])('plays %s as notification feedback', (feedback) => {
  nativeHaptics.play(feedback);

  expect(notificationAsync).toHaveBeenLastCalledWith(feedback);
});
