import { notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics';

import type { Haptics } from '../systemServices';

const NOTIFICATION_TYPES = {
  success: NotificationFeedbackType.Success,
  error: NotificationFeedbackType.Error,
};

export const nativeHaptics: Haptics = {
  play(feedback) {
    if (feedback === 'selection') void selectionAsync();
    else void notificationAsync(NOTIFICATION_TYPES[feedback]);
  },
};
