import { Platform } from 'react-native';

import { nativeScreenCapture } from './nativeScreenCapture';

const mockWindow = { protection: null };

// Only the native module is mocked, because the library's JavaScript keeps state between calls.
jest.mock('expo', () => ({
  ...jest.requireActual('expo'),
  requireNativeModule: () => ({
    preventScreenCapture: async () => (mockWindow.protection = 'secure'),
    allowScreenCapture: async () => (mockWindow.protection = null),
    enableAppSwitcherProtection: async () => (mockWindow.protection = 'blur'),
    disableAppSwitcherProtection: async () => (mockWindow.protection = null),
  }),
}));

const EXPECTED_PROTECTION = Platform.select({ ios: 'blur', android: 'secure' });

test('protects with a blur on iOS and a secure window on Android', async () => {
  await nativeScreenCapture.setProtected(true);

  expect(mockWindow.protection).toBe(EXPECTED_PROTECTION);
});

test('protects a recreated window again', async () => {
  await nativeScreenCapture.setProtected(true);
  mockWindow.protection = null;

  await nativeScreenCapture.setProtected(true);

  expect(mockWindow.protection).toBe(EXPECTED_PROTECTION);
});

test('removes the protection', async () => {
  await nativeScreenCapture.setProtected(true);

  await nativeScreenCapture.setProtected(false);

  expect(mockWindow.protection).toBeNull();
});
