import { AppState as SystemAppState } from 'react-native';

import type { AppState } from '../systemServices';

export const nativeAppState: AppState = {
  subscribe(listener) {
    const subscription = SystemAppState.addEventListener('change', (status) => {
      if (status === 'active' || status === 'inactive' || status === 'background') listener(status);
    });
    return () => subscription.remove();
  },
};
