import { ExpoRoot } from 'expo-router';

import type { PlatformServices } from './platform/PlatformServices';
import { ServicesContext } from './platform/useServices';

const routeContext = require.context('./app');

export function App({ services }: { services: PlatformServices }) {
  return (
    <ServicesContext value={services}>
      <ExpoRoot context={routeContext} />
    </ServicesContext>
  );
}
