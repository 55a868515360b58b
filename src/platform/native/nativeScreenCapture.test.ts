import * as ExpoScreenCapture from 'expo-screen-capture';
import { Platform } from 'react-native';

import { nativeScreenCapture } from './nativeScreenCapture';

jest.mock('expo-screen-capture', () => ({
  allowScreenCaptureAsync: jest.fn(),
  disableAppSwitcherProtectionAsync: jest.fn(),
  enableAppSwitcherProtectionAsync: jest.fn(),
  preventScreenCaptureAsync: jest.fn(),
}));

test.each([
  [
    true,
    Platform.select({
      ios: 'enableAppSwitcherProtectionAsync',
      android: 'preventScreenCaptureAsync',
    }),
  ],
  [
    false,
    Platform.select({
      ios: 'disableAppSwitcherProtectionAsync',
      android: 'allowScreenCaptureAsync',
    }),
  ],
])('setProtected(%p) calls %s', async (isProtected, functionName) => {
  await nativeScreenCapture.setProtected(isProtected);

  expect(ExpoScreenCapture[functionName]).toHaveBeenCalledTimes(1);
});
