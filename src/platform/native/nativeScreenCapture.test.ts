import {
  allowScreenCaptureAsync,
  disableAppSwitcherProtectionAsync,
  enableAppSwitcherProtectionAsync,
  preventScreenCaptureAsync,
} from 'expo-screen-capture';
import { Platform } from 'react-native';

import { nativeScreenCapture } from './nativeScreenCapture';

jest.mock('expo-screen-capture', () => ({
  allowScreenCaptureAsync: jest.fn(),
  disableAppSwitcherProtectionAsync: jest.fn(),
  enableAppSwitcherProtectionAsync: jest.fn(),
  preventScreenCaptureAsync: jest.fn(),
}));

test('protects with a blur on iOS and a secure window on Android', async () => {
  await nativeScreenCapture.setProtected(true);

  expect(
    Platform.select({ ios: enableAppSwitcherProtectionAsync, android: preventScreenCaptureAsync }),
  ).toHaveBeenCalledTimes(1);
});

test('removes the protection of the platform', async () => {
  await nativeScreenCapture.setProtected(false);

  expect(
    Platform.select({ ios: disableAppSwitcherProtectionAsync, android: allowScreenCaptureAsync }),
  ).toHaveBeenCalledTimes(1);
});
