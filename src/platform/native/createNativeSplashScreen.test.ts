import { hide, preventAutoHideAsync } from 'expo-splash-screen';

import { createNativeSplashScreen } from './createNativeSplashScreen';

jest.mock('expo-splash-screen', () => ({ hide: jest.fn(), preventAutoHideAsync: jest.fn() }));

test('keeps the splash screen up from its creation', () => {
  createNativeSplashScreen();

  expect(preventAutoHideAsync).toHaveBeenCalled();
});

test('hides the splash screen on request', () => {
  createNativeSplashScreen().hide();

  expect(hide).toHaveBeenCalledTimes(1);
});
