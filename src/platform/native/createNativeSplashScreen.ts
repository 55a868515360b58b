import { hide, preventAutoHideAsync } from 'expo-splash-screen';

import type { SplashScreen } from '../systemServices';

/** Keeps the splash screen up until `hide`. It must be called before the first render. */
export function createNativeSplashScreen(): SplashScreen {
  void preventAutoHideAsync();
  return { hide };
}
