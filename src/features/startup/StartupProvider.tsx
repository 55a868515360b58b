import { QueryClientProvider } from '@tanstack/react-query';
import { type ReactNode, useEffect, useState } from 'react';

import { type Session, StartupController } from '@/data/startup/StartupController';
import { StartupContext } from '@/data/startup/storageContext';
import { useServices } from '@/platform/useServices';

/** Renders nothing until the first launch ends, and remounts `children` after each later one. */
export function StartupProvider({ children }: { children: ReactNode }) {
  const services = useServices();
  const [session, setSession] = useState<Session | null>(null);
  const [controller] = useState(() => new StartupController(services, setSession));

  useEffect(() => {
    void controller.restart();
    return () => void controller.stop();
  }, [controller]);

  const queryClient = session?.queryClient;
  // Drops the decrypted rows and thumbnails of a storage that is no longer open.
  useEffect(() => () => queryClient?.clear(), [queryClient]);

  if (!session) return null;
  return (
    <StartupContext key={session.id} value={session.startup}>
      <QueryClientProvider client={session.queryClient}>{children}</QueryClientProvider>
    </StartupContext>
  );
}
