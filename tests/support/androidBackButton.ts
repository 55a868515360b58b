import { act } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';

/**
 * Gives the iOS preset Android's back button from now until `jest.restoreAllMocks`. Returns a
 * function that presses it.
 */
export function emulateAndroidBackButton() {
  const listeners = [];
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_eventName, listener) => {
    listeners.unshift(listener);
    return { remove: () => listeners.splice(listeners.indexOf(listener), 1) };
  });
  return () => act(() => listeners.some((listener) => listener()));
}
