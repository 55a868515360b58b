import { createContext, use } from 'react';

export const IsLockedContext = createContext(false);

/** Reports whether the app lock covers the screens, which stay mounted beneath it. */
export function useIsLocked(): boolean {
  return use(IsLockedContext);
}
