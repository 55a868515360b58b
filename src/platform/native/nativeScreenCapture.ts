import {
  allowScreenCaptureAsync,
  disableAppSwitcherProtectionAsync,
  enableAppSwitcherProtectionAsync,
  preventScreenCaptureAsync,
} from 'expo-screen-capture';
import { Platform } from 'react-native';

import type { ScreenCapture } from '../systemServices';

const MAX_BLUR_INTENSITY = 1;

export const nativeScreenCapture: ScreenCapture = {
  setProtected(isProtected) {
    if (Platform.OS === 'android') {
      return isProtected ? preventScreenCaptureAsync() : allowScreenCaptureAsync();
    }
    return isProtected
      ? enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY)
      : disableAppSwitcherProtectionAsync();
  },
};
