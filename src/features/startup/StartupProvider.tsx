import { QueryClientProvider } from '@tanstack/react-query';
import { type ReactNode, useEffect, useState } from 'react';

import { type StartupState, StartupController } from '@/data/startup/StartupController';
import { StartupContext } from '@/data/startup/storageContext';
import { useServices } from '@/platform/useServices';

/** Renders nothing until the first launch ends, and remounts `children` after each later one. */
export function StartupProvider({ children }: { children: ReactNode }) {
  const services = useServices();
  const [state, setState] = useState<StartupState | null>(null);
  const [controller] = useState(() => new StartupController(services, setState));

  useEffect(() => {
    void controller.restart();
    return () => void controller.stop();
  }, [controller]);

  const queryClient = state?.queryClient;
  // Drops the decrypted rows and thumbnails of a storage that is no longer open.
  useEffect(() => () => queryClient?.clear(), [queryClient]);

  if (!state) return null;
  return (
    <StartupContext key={state.launchCount} value={state.startup}>
      <QueryClientProvider client={state.queryClient}>{children}</QueryClientProvider>
    </StartupContext>
  );
}
