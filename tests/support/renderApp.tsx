import { webcrypto } from 'node:crypto';

import { configure, screen, waitFor } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import { Platform } from 'react-native';

import { ServicesContext } from '@/platform/useServices';

import { createFakeServices } from '../../dev/fakes/createFakeServices';
import { FakeDialogHost } from '../../dev/fakes/FakeDialogHost';
import { createCase } from '../../dev/sample/createCase';
import { sharpImageCodec } from './sharpImageCodec';

// The default of 1 second is too short for a launch on a loaded two-core machine.
configure({ asyncUtilTimeout: 15_000 });

/** Monday, January 11, 2027, at noon local time. */
export const NOW_MS = new Date('2027-01-11T12:00').getTime();

/** Fakes for the platform of the Jest preset, with the clock stopped at `NOW_MS`. */
export function createTestServices(options = {}) {
  return createFakeServices({
    platform: Platform.OS,
    crypto: webcrypto,
    imageCodec: sharpImageCodec,
    nowMs: NOW_MS,
    ...options,
  });
}

/** Fakes that hold a case whose start flow is finished. See `createCase` for the parameters. */
export async function createServicesWithCase(
  caseOptions = {},
  addData = undefined,
  serviceOptions = {},
) {
  const services = await createTestServices(serviceOptions);
  await createCase(services, caseOptions, addData);
  return services;
}

/** Launches the app on its real routes and waits for the first screen. */
export async function renderApp({ services, initialUrl = '/' }) {
  services.splashScreen.isVisible = true;
  // With real timers, queries and file work settle between a test's steps, outside `act`.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  const wrapper = ({ children }) => (
    <ServicesContext value={services}>
      {children}
      <FakeDialogHost dialogs={services.dialogs} />
    </ServicesContext>
  );
  const pendingRender = renderRouter('./src/app', { initialUrl, wrapper });
  // `renderRouter` turns on fake timers, which never run for WebCrypto and pdf-lib.
  jest.useRealTimers();
  const app = await pendingRender;
  await waitFor(() => expect(services.splashScreen.isVisible).toBe(false));
  return app;
}

/** Closes the app and launches it again on the same phone. */
export async function relaunchApp(options) {
  await screen.unmount();
  return renderApp(options);
}
