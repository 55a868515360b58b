import { AccessibilityInfo } from 'react-native';

import { nativeAccessibility } from './nativeAccessibility';

test('queues an announcement behind current speech', () => {
  nativeAccessibility.announce('Saved');

  expect(AccessibilityInfo.announceForAccessibilityWithOptions).toHaveBeenCalledWith('Saved', {
    queue: true,
  });
});

test('sends a focus event to the view', () => {
  const view = {};

  nativeAccessibility.setFocus(view);

  expect(AccessibilityInfo.sendAccessibilityEvent).toHaveBeenCalledWith(view, 'focus');
});
