import { useEffect } from 'react';

import { useServices } from '@/platform/useServices';

/** Hides the splash screen once the calling component has rendered. */
export function useHideSplashScreen(): void {
  const { splashScreen } = useServices();
  useEffect(() => splashScreen.hide(), [splashScreen]);
}
