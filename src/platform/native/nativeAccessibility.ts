import { AccessibilityInfo } from 'react-native';

import type { Accessibility } from '../systemServices';

export const nativeAccessibility: Accessibility = {
  // Without `queue`, the announcement interrupts what VoiceOver is reading.
  announce: (message) =>
    AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true }),
  setFocus: (view) => AccessibilityInfo.sendAccessibilityEvent(view, 'focus'),
};
