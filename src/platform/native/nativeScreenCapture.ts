import {
  allowScreenCaptureAsync,
  disableAppSwitcherProtectionAsync,
  enableAppSwitcherProtectionAsync,
  preventScreenCaptureAsync,
} from 'expo-screen-capture';
import { Platform } from 'react-native';

import type { ScreenCapture } from '../systemServices';

const MAX_BLUR_INTENSITY = 1;

/**
 * The library skips a repeated `preventScreenCaptureAsync`, although a recreated activity has a new,
 * unprotected window. Allowing first resets that record, and the two calls run in order.
 */
async function secureAndroidWindow(): Promise<void> {
  await Promise.all([allowScreenCaptureAsync(), preventScreenCaptureAsync()]);
}

export const nativeScreenCapture: ScreenCapture = {
  setProtected(isProtected) {
    if (Platform.OS === 'android') {
      return isProtected ? secureAndroidWindow() : allowScreenCaptureAsync();
    }
    return isProtected
      ? enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY)
      : disableAppSwitcherProtectionAsync();
  },
};
